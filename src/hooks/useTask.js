import { useRef, useState } from 'react';
import { toastProblem } from '@utils/toasts';

/** Wraps what a button does: one run at a time, `isBusy` meanwhile, and a failure shown as a toast. */
export const useTask = (task, onProblem = toastProblem) => {
  const [isBusy, setBusy] = useState(false);
  // State alone would let a second tap in before the next render.
  const isRunning = useRef(false);

  const run = async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await task(...args);
    } catch (problem) {
      onProblem(problem);
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  };

  return [run, isBusy];
};
