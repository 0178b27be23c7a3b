/** Gives a function that runs tasks one after another, whether or not the earlier ones succeed. */
export const createLane = () => {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = Promise.allSettled([result]);
    return result;
  };
};

/** Runs `task` one at a time. Calls that arrive meanwhile share a single further run. */
export const coalesced = (task) => {
  const lane = createLane();
  let next = null;
  return () =>
    (next ??= lane(() => {
      next = null;
      return task();
    }));
};
