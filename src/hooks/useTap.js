import { useState } from 'react';

/**
 * Start or Complete. There is no busy state to draw: saving takes a moment, and the queue ignores a repeat.
 * A failure stays on screen, since a toast is easily missed mid-job.
 */
export const useTap = (save) => {
  const [problem, setProblem] = useState(null);
  const tap = () => {
    if (problem) setProblem(null);
    save().catch(({ message }) => setProblem(message));
  };
  return { tap, problem };
};
