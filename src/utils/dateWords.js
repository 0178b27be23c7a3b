import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is read and written as a local day, never through UTC, so no zone can shift it.
export const toLocalDay = (date) => parseISO(date);
export const fromLocalDay = (day) => format(day, 'yyyy-MM-dd');

/** "2027-03-28" gives "Sunday 28 March 2027". */
export const longDateText = (date) => format(toLocalDay(date), 'EEEE d MMMM yyyy');

export const monthText = (date) => format(toLocalDay(date), 'MMMM yyyy');

/** Monday first; weekday 0 is Sunday. */
export const WEEK = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({
    name,
    weekday: (index + 1) % 7,
  }),
);
