/** Logs a fault that the app has already recovered from. */
export const reportProblem = (error) => {
  // eslint-disable-next-line no-console -- the device log is the only place for it
  console.warn(error);
};
