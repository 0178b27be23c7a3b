import { createBackoff } from './createBackoff.js';

/**
 * Knows whether our server is in reach, from how real calls went and nothing else, and keeps trying it
 * while it is not.
 */
export const createLine = ({ device, clock, ping, onChange, onReconnect, onSuccess }) => {
  let online = true;
  let answers = 0;
  let closed = false;

  // The call reports its own outcome through `beginCall`.
  const check = () => Promise.allSettled([ping()]);
  const backoff = createBackoff(device, check);

  const setOnline = (next) => {
    if (closed || online === next) return;
    online = next;
    onChange();
    if (online) onReconnect();
  };

  const beginCall = ({ quiet }) => {
    const sentAt = clock.deviceNow();
    const answersBefore = answers;
    return {
      answered: ({ serverTime, succeeded }) => {
        answers += 1;
        clock.correct(serverTime, sentAt);
        backoff.reset();
        setOnline(true);
        if (succeeded && !quiet) onSuccess();
      },
      unanswered: () => {
        if (closed) return;
        // An old call that times out says little when a newer one was answered meanwhile.
        if (answers === answersBefore) setOnline(false);
        backoff.schedule();
      },
    };
  };

  const close = () => {
    closed = true;
    backoff.reset();
  };

  return { beginCall, check, close, isOnline: () => online };
};
