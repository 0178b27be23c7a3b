import { setImmediate as promisesSettle } from 'node:timers/promises';
import { HOUR } from '#rules/time.js';

/**
 * Simulated time. Timers, storage operations and network legs are events on it, run one at a time with
 * every promise settled in between, so a run is quick and always the same.
 */
export const createTimeline = (start) => {
  let now = start;
  const events = [];

  const after = (ms, run) => {
    const event = { at: now + Math.round(ms), run };
    events.splice(events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
    return event;
  };

  const runUntil = async (end, isDone) => {
    await promisesSettle();
    while (!isDone() && events[0]?.at <= end) {
      const event = events.shift();
      now = Math.max(now, event.at);
      await event.run();
      await promisesSettle();
    }
  };

  /** Runs events until `isDone()`, and throws if that takes more than `limit`. */
  const until = async (isDone, limit = HOUR) => {
    await runUntil(now + limit, isDone);
    if (!isDone()) throw new Error(`Still waiting after ${limit} ms for ${isDone}`);
  };

  return {
    now: () => now,
    after,
    until,
    cancel: (event) => {
      if (events.includes(event)) events.splice(events.indexOf(event), 1);
    },
    advance: async (ms) => {
      const end = now + ms;
      await runUntil(end, () => false);
      now = end;
    },
    /** Moves time on with no timer ticking, as for an app in the background. */
    skip: (ms) => {
      now += ms;
    },
    /** Runs events until `promise` settles, and settles as it does. */
    finish: async (promise) => {
      let isSettled = false;
      Promise.allSettled([promise]).then(() => (isSettled = true));
      await until(() => isSettled);
      return promise;
    },
  };
};
