import { z } from 'zod';
import { amountText } from '#rules/money.js';
import { PACKAGE_PRICES, packageSchema } from '#rules/offerFields.js';
import { AppText, Card, Field, PriceField, Toggle } from '@components/common';
import { EditorFrame } from '@components/containers';
import { OFFER_KINDS } from '@components/profile';
import { typedAmount, typedNumber } from '@utils/typedFields';
import { useOfferEditor } from './useOfferEditor';

const LABELS = {
  baseFee: 'Base fee',
  perBedroom: 'Price per bedroom',
  perBathroom: 'Price per bathroom',
  perKitchen: 'Price per kitchen',
};

const eachPrice = (valueOf) => Object.fromEntries(PACKAGE_PRICES.map((name) => [name, valueOf(name)]));

const schema = z
  .looseObject({ ...eachPrice(() => typedAmount(0)), minutesPerRoom: typedNumber() })
  .pipe(packageSchema);

const PackageEditorScreen = ({ route }) => {
  const { record } = route.params;
  const initial = {
    name: record?.name ?? '',
    ...eachPrice((name) => (record ? amountText(record[name]) : '')),
    minutesPerRoom: String(record?.minutesPerRoom ?? ''),
    active: record?.active ?? true,
  };
  const editor = useOfferEditor(OFFER_KINDS.packages, record, { initial, schema });
  const { form } = editor;
  return (
    <EditorFrame {...editor}>
      <Card>
        <Field label="Name" {...form.field('name')} />
        {PACKAGE_PRICES.map((name) => (
          <PriceField key={name} label={LABELS[name]} {...form.field(name)} />
        ))}
        <Field
          label="Minutes per room"
          hint="Your estimate. It sets how long a job is booked for."
          inputMode="numeric"
          {...form.field('minutesPerRoom')}
        />
        {record && (
          <Toggle
            label="On offer"
            value={form.values.active}
            onChange={(active) => form.setValue('active', active)}
          />
        )}
      </Card>
      <AppText look="detail" muted>
        An empty price counts as 0. Changes apply to new requests only.
      </AppText>
    </EditorFrame>
  );
};

export default PackageEditorScreen;
