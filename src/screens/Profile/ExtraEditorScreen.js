import { z } from 'zod';
import { amountText } from '#rules/money.js';
import { extraSchema } from '#rules/offerFields.js';
import { Card, Field, PriceField, Toggle } from '@components/common';
import { EditorFrame } from '@components/containers';
import { OFFER_KINDS } from '@components/profile';
import { typedAmount } from '@utils/typedFields';
import { useOfferEditor } from './useOfferEditor';

const schema = z.looseObject({ price: typedAmount() }).pipe(extraSchema);

const ExtraEditorScreen = ({ route }) => {
  const { record } = route.params;
  const initial = record
    ? { ...record, price: amountText(record.price) }
    : { name: '', price: '', active: true };
  const editor = useOfferEditor(OFFER_KINDS.extras, record, { initial, schema });
  const { form } = editor;
  return (
    <EditorFrame {...editor}>
      <Card>
        <Field label="Name" {...form.field('name')} />
        <PriceField label="Price" {...form.field('price')} />
        {record && (
          <Toggle
            label="On offer"
            value={form.values.active}
            onChange={(active) => form.setValue('active', active)}
          />
        )}
      </Card>
    </EditorFrame>
  );
};

export default ExtraEditorScreen;
