export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (ms) => (ms === null ? null : new Date(ms).toISOString());
export const toMs = (iso) => (iso ? Date.parse(iso) : null);

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

// Shifting by the offset and reading the UTC fields needs no named zones, which Hermes only partly has.
const wallClock = (ms, utcOffsetMin) => new Date(ms + utcOffsetMin * MINUTE);

/** 510 gives "8:30". */
export const minutesText = (minutes) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

export const timeText = (ms, utcOffsetMin) => {
  const wall = wallClock(ms, utcOffsetMin);
  return minutesText(wall.getUTCHours() * 60 + wall.getUTCMinutes());
};

/** "Wed 6 Jan". */
export const dayText = (ms, utcOffsetMin) => {
  const wall = wallClock(ms, utcOffsetMin);
  return `${WEEKDAYS[wall.getUTCDay()]} ${wall.getUTCDate()} ${MONTHS[wall.getUTCMonth()]}`;
};

/** "2027-01-06". */
export const calendarDate = (ms, utcOffsetMin) => wallClock(ms, utcOffsetMin).toISOString().slice(0, 10);

/** The time, with its day when that differs from the day of `besideMs`. */
export const momentText = (ms, besideMs, utcOffsetMin) =>
  calendarDate(ms, utcOffsetMin) === calendarDate(besideMs, utcOffsetMin)
    ? timeText(ms, utcOffsetMin)
    : `${timeText(ms, utcOffsetMin)} on ${dayText(ms, utcOffsetMin)}`;
