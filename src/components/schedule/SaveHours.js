import { SubmitButton } from '@components/common';
import { WEEK } from '@utils/dateWords';

const summaryOf = ({ errors, values }) => {
  const faulty = values.items.find((range, index) => errors[`items.${index}`]);
  return faulty
    ? `Check the hours on ${WEEK.find(({ weekday }) => weekday === faulty.weekday).name}.`
    : errors.items;
};

const SaveHours = ({ form, label }) => <SubmitButton form={form} label={label} problem={summaryOf(form)} />;

export default SaveHours;
