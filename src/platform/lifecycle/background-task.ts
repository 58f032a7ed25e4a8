import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const NAME = 'upkeep';
/** The system runs it no more often than this, and only with a network. */
const INTERVAL_MINUTES = 180;

/** Call it as the code loads, since the system may start that with no screen. */
export function runInBackground(work: () => Promise<void>): void {
  defineTask(NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
}
