import { useEffect, useState } from 'react';

const DOUBLE_TAP = 600;

/** False for a moment after mounting: long enough for the second half of a double tap to pass. */
export const useSettled = () => {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
};
