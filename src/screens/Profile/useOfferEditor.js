import { useForm } from '@hooks/useForm';

/** The props of an EditorFrame that edits `record`, or adds one, to one of the OFFER_KINDS. */
export const useOfferEditor = ({ store, noun }, record, { initial, schema }) => ({
  title: `${record ? 'Edit' : 'New'} ${noun}`,
  noun,
  form: useForm({ initial, schema, save: (fields) => store.save(record?.id, fields) }),
  onDelete: record && (() => store.remove(record.id)),
});
