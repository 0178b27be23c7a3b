import { useState } from 'react';
import { useTask } from './useTask';

/** Start or Complete. A failure to save stays on screen, since a toast is easily missed mid-job. */
export const useTap = (save) => {
  const [problem, setProblem] = useState(null);
  const [tap, isSaving] = useTask(
    () => {
      setProblem(null);
      return save();
    },
    ({ message }) => setProblem(message),
  );
  return { tap, isSaving, problem };
};
