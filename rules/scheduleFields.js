import { z } from 'zod';

export const RANGES_PER_DAY = 2;
export const END_OF_DAY = 1440;

const minuteOfDay = z.int().min(0).max(END_OF_DAY);

const problemWith = (range, earlier) => {
  const sameDay = earlier.filter(({ weekday }) => weekday === range.weekday);
  if (range.startMin >= range.endMin) return 'The start must be before the end.';
  if (sameDay.length >= RANGES_PER_DAY) return `A day has at most ${RANGES_PER_DAY} time ranges.`;
  const overlaps = sameDay.some((other) => other.startMin < range.endMin && range.startMin < other.endMin);
  return overlaps ? 'Ranges on the same day may not overlap.' : null;
};

/** Weekday 0 is Sunday. */
export const hoursSchema = z.object({
  items: z
    .array(z.object({ weekday: z.int().min(0).max(6), startMin: minuteOfDay, endMin: minuteOfDay }))
    .max(7 * RANGES_PER_DAY, { error: `A day has at most ${RANGES_PER_DAY} time ranges.`, abort: true })
    .check(({ value: ranges, issues }) =>
      ranges.forEach((range, index) => {
        const message = problemWith(range, ranges.slice(0, index));
        if (message) issues.push({ code: 'custom', path: [index], message, input: range });
      }),
    ),
});

export const NEEDS_HOURS = 'Keep at least one day with hours.';

export const blockedDateSchema = z.object({ date: z.iso.date('Give a date as YYYY-MM-DD.') });
