import { calendarDate, DAY, dayText, HOUR, MINUTE, SECOND, timeText, toMs } from '#rules/time.js';
import { counted } from './counted.js';

/** 90 gives "1 h 30 min". Past a day, minutes no longer matter. */
export const lengthText = (minutes) => {
  const [days, hours] = [Math.floor(minutes / 1440), Math.floor((minutes % 1440) / 60)];
  const parts =
    days > 0
      ? [counted(days, 'day'), hours && `${hours} h`]
      : [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`];
  return parts.filter(Boolean).join(' ') || '0 min';
};

/** Rounds up, so that it never says "0 min" while there is still a wait. */
export const waitText = (ms) => lengthText(Math.ceil(ms / MINUTE));

/** "1:05:09". */
export const stopwatchText = (ms) => {
  const elapsed = Math.max(0, ms);
  const twoDigits = (unit) => String(Math.floor(elapsed / unit) % 60).padStart(2, '0');
  return `${Math.floor(elapsed / HOUR)}:${twoDigits(MINUTE)}:${twoDigits(SECOND)}`;
};

/** "Today", "Tomorrow", "Yesterday" or "Wed 6 Jan", with the year once it is far from now. */
export const nearDayText = (ms, now, utcOffsetMin) => {
  const date = calendarDate(ms, utcOffsetMin);
  const isDaysAway = (days) => date === calendarDate(now + days * DAY, utcOffsetMin);
  if (isDaysAway(0)) return 'Today';
  if (isDaysAway(1)) return 'Tomorrow';
  if (isDaysAway(-1)) return 'Yesterday';
  return dayText(ms, utcOffsetMin) + (Math.abs(ms - now) > 180 * DAY ? ` ${date.slice(0, 4)}` : '');
};

/** "Today · 9:00–11:00". */
export const slotText = ({ startAt, durationMin, utcOffsetMin }, now) => {
  const start = toMs(startAt);
  const end = start + durationMin * MINUTE;
  return `${nearDayText(start, now, utcOffsetMin)} · ${timeText(start, utcOffsetMin)}–${timeText(end, utcOffsetMin)}`;
};

/** For times that belong to no job. */
export const phoneOffsetMin = (ms) => -new Date(ms).getTimezoneOffset();
