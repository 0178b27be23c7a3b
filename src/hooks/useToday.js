import { calendarDate } from '#rules/time.js';
import { useProfileStore } from '@stores/profile';
import { phoneOffsetMin } from '@utils/timeWords';
import { useNow } from './useNow';

/** Today's date where the cleaner works, as YYYY-MM-DD. */
export const useToday = () => {
  const now = useNow();
  const utcOffsetMin = useProfileStore(({ data }) => data?.utcOffsetMin);
  return calendarDate(now, utcOffsetMin ?? phoneOffsetMin(now));
};
