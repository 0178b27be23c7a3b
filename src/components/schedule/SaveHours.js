import { ActionButton, FieldProblem } from '@components/common';
import { WEEK } from '@utils/dateWords';

// The day at fault may be scrolled out of sight, so the button names it.
const summaryOf = ({ errors, values }) => {
  const faulty = values.items.find((range, index) => errors[`items.${index}`]);
  return faulty
    ? `Check the hours on ${WEEK.find(({ weekday }) => weekday === faulty.weekday).name}.`
    : errors.items;
};

const SaveHours = ({ form, label }) => (
  <>
    <FieldProblem text={summaryOf(form)} />
    <ActionButton label={label} busy={form.isBusy} onPress={form.submit} />
  </>
);

export default SaveHours;
