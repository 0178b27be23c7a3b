import { SECOND } from '#rules/time.js';

const FIRST_PAUSE = SECOND;
const LONGEST_PAUSE = 30 * SECOND;

/** Calls `retry` after a pause that doubles with each failure. Jitter keeps phones from returning together. */
export const createBackoff = ({ timers, random }, retry) => {
  let pause = FIRST_PAUSE;
  let timer;

  const cancel = () => timers.clearTimeout(timer);

  return {
    schedule: (atLeastMs = 0) => {
      cancel();
      timer = timers.setTimeout(retry, Math.max(atLeastMs, pause * (1 - random() / 4)));
      pause = Math.min(pause * 2, LONGEST_PAUSE);
    },
    reset: () => {
      cancel();
      pause = FIRST_PAUSE;
    },
  };
};
