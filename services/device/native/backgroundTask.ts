import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'larkline-background-sync';
// The shortest interval that Android's WorkManager accepts.
const MIN_INTERVAL_MINUTES = 15;

/** Call it at module scope: the system can start the bundle without rendering a component. */
export async function registerBackgroundTask(runTask: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
