import { createBackoff } from './createBackoff.js';

/**
 * Knows whether our server is in reach, from how real calls went and nothing else, and keeps trying it
 * while it is not. `onReconnect` makes up for the calls that went unanswered.
 */
export const createLine = ({ device, clock, ping, onChange, onReconnect, onSuccess }) => {
  let online = true;
  let answers = 0;
  let misses = 0;
  let missesMadeUp = 0;
  let isCatchingUp = false;
  let closed = false;

  // The call reports its own outcome through `beginCall`.
  const check = () => Promise.allSettled([ping()]);
  const backoff = createBackoff(device, check);

  const setOnline = (next) => {
    if (online === next) return;
    online = next;
    onChange();
  };

  // Some calls may get through while others never do (a proxy that drops POSTs, say). The pause keeps growing
  // until a whole catch-up is answered, or each one would set off the next and flatten the battery.
  const catchUp = async () => {
    isCatchingUp = true;
    missesMadeUp = misses;
    await Promise.allSettled([onReconnect()]);
    isCatchingUp = false;
    if (closed || misses === missesMadeUp) backoff.reset();
    else backoff.schedule();
  };

  const beginCall = ({ quiet }) => {
    const sentAt = clock.deviceNow();
    const [answersBefore, missesBefore] = [answers, misses];
    return {
      answered: ({ serverTime, succeeded }) => {
        answers += 1;
        clock.correct(serverTime, sentAt);
        if (closed) return;
        setOnline(true);
        if (missesBefore > missesMadeUp && !isCatchingUp) catchUp();
        else if (succeeded && !quiet) onSuccess();
      },
      unanswered: () => {
        if (closed) return;
        misses += 1;
        // An old call that times out says little when a newer one was answered meanwhile.
        if (answers === answersBefore) setOnline(false);
        if (!isCatchingUp) backoff.schedule();
      },
    };
  };

  const close = () => {
    closed = true;
    backoff.reset();
  };

  return { beginCall, check, close, isOnline: () => online };
};
