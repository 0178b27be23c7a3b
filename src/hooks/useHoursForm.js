import { hoursSchema, NEEDS_HOURS } from '#rules/scheduleFields.js';
import { useHoursStore } from '@stores/schedule';
import { useForm } from './useForm';

const schema = hoursSchema.refine(({ items }) => items.length > 0, { path: ['items'], message: NEEDS_HOURS });

/** The weekly hours form. `onSaved` follows a save. */
export const useHoursForm = (onSaved) => {
  const ranges = useHoursStore((state) => state.data);
  return useForm({
    initial: {
      items: (ranges ?? []).map(({ weekday, startMin, endMin }) => ({ weekday, startMin, endMin })),
    },
    schema,
    save: async ({ items }) => {
      await useHoursStore.replace(items);
      await onSaved();
    },
  });
};
