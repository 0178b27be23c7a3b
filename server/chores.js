/** Work that may outlive its request. A failure is logged, and left for the next sweep to redo. */
export const createChores = (log) => {
  const running = new Set();

  const run = (name, work) => {
    const chore = work()
      .catch((error) => log.error({ err: error }, `${name} failed`))
      .finally(() => running.delete(chore));
    running.add(chore);
    return chore;
  };

  return { run, finish: () => Promise.all(running) };
};

/** Resolves as `promise` does, or with `otherwise` once `ms` have passed. */
export const within = (ms, promise, otherwise) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms, otherwise);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
