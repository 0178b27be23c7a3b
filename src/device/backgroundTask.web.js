import { reportProblem } from './reportProblem';

// A closed tab cannot send anything. Its worker only keeps the app's files, so that it reopens offline.
export const runInBackground = () => {
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(reportProblem);
};
