import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { reportProblem } from './reportProblem';

const TASK = 'send-waiting-changes';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Has the system run `work` now and then while the app is closed, when there is a network. */
export const runInBackground = (work) => {
  TaskManager.defineTask(TASK, async () => {
    await work();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }).catch(reportProblem);
};
