import { DAY, MINUTE } from '#rules/time.js';
import { wallTimeIn } from './zones.js';

/** Whether the whole slot lies within one of the weekly `ranges`, by the clocks of `timeZone`. */
export const fitsHours = (timeZone, ranges, { startAt, durationMin }) => {
  const [start, end] = [startAt, startAt + durationMin * MINUTE].map((ms) => wallTimeIn(timeZone, ms));
  const midnight = Math.floor(start / DAY) * DAY;
  return ranges.some(
    ({ weekday, startMin, endMin }) =>
      weekday === new Date(start).getUTCDay() &&
      start >= midnight + startMin * MINUTE &&
      end <= midnight + endMin * MINUTE,
  );
};
