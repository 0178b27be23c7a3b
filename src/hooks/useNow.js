import { useEffect, useState } from 'react';
import { SECOND } from '#rules/time.js';
import { onForeground } from '@device/foreground';
import { phone } from '@stores/phone';
import { useSessionStore } from '@stores/session';

/** The corrected time, renewed every `step`, at `dueAt` exactly, and after time in the background. */
export const useNow = (step = 15 * SECOND, dueAt = 0) => {
  const [now, setNow] = useState(phone.clock.now);

  useEffect(() => {
    let timer;
    let shown = -Infinity;
    const tick = () => {
      shown = phone.clock.now();
      setNow(shown);
      clearTimeout(timer);
      timer = setTimeout(tick, Math.min(step - (shown % step), dueAt > shown ? dueAt - shown : step));
    };
    // A reply from the server may have corrected the clock.
    const tickIfCorrected = () => Math.abs(phone.clock.now() - shown) > step && tick();
    const stops = [onForeground(tick), useSessionStore.subscribe(tickIfCorrected), () => clearTimeout(timer)];
    tick();
    return () => stops.forEach((stop) => stop());
  }, [step, dueAt]);

  return now;
};
