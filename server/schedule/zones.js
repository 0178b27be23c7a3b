import { tzOffset } from '@date-fns/tz';
import { calendarDate, MINUTE } from '#rules/time.js';

export const offsetIn = (timeZone, ms) => Math.round(tzOffset(timeZone, new Date(ms)));

/** A time whose UTC fields read as the zone's clocks do at `ms`. */
export const wallTimeIn = (timeZone, ms) => ms + offsetIn(timeZone, ms) * MINUTE;

export const dateIn = (timeZone, ms) => calendarDate(ms, offsetIn(timeZone, ms));

/** The IANA name of a zone as typed ("america/new york"), or null. */
export const knownZone = (typed) => {
  const timeZone = typed.replace(/\s*\/\s*/g, '/').replaceAll(' ', '_');
  try {
    const proper = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    // An abbreviation such as "EST" is accepted by Intl, but as a zone that never changes its clocks.
    return timeZone.includes('/') || proper === 'UTC' ? proper : null;
  } catch {
    return null;
  }
};
