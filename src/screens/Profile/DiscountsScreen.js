import { z } from 'zod';
import { FREQUENCIES, percentField } from '#rules/offerFields.js';
import { AppText, Card, Field } from '@components/common';
import { EditorFrame, Loaded } from '@components/containers';
import { useForm } from '@hooks/useForm';
import { useDiscountsStore } from '@stores/offer';
import { RECURRENCE_NAMES } from '@utils/jobWords';
import { typedNumber } from '@utils/typedFields';

const eachFrequency = (valueOf) =>
  Object.fromEntries(FREQUENCIES.map((frequency) => [frequency, valueOf(frequency)]));

const schema = z.object(eachFrequency(() => typedNumber(0).pipe(percentField)));

const DiscountsScreen = () => {
  const discounts = useDiscountsStore((state) => state.data);
  const form = useForm({
    initial: eachFrequency((wanted) =>
      String(discounts?.find(({ frequency }) => frequency === wanted)?.percent ?? ''),
    ),
    schema,
    save: (percents) =>
      // Saving the blank form before the discounts have loaded would wipe them.
      discounts &&
      useDiscountsStore.replace(
        FREQUENCIES.map((frequency) => ({ frequency, percent: percents[frequency] })).filter(
          ({ percent }) => percent > 0,
        ),
      ),
  });
  return (
    <EditorFrame title="Recurring discounts" form={form}>
      <Loaded store={useDiscountsStore}>
        {() => (
          <Card>
            <AppText muted>
              Up to 50% off for customers who book regularly. Leave one empty for no discount.
            </AppText>
            {FREQUENCIES.map((frequency) => (
              <Field
                key={frequency}
                label={RECURRENCE_NAMES[frequency]}
                unit="%"
                inputMode="numeric"
                {...form.field(frequency)}
              />
            ))}
          </Card>
        )}
      </Loaded>
    </EditorFrame>
  );
};

export default DiscountsScreen;
