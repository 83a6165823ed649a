import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { syncNotificationsInBackground } from './backgroundSync';

const TASK_NAME = 'sync-notifications';
// The shortest interval that Android accepts. Both systems may wait much longer.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at the module scope of an entry point: a headless launch runs nothing else. */
export function registerNotificationTask(): void {
  defineTask(TASK_NAME, () =>
    syncNotificationsInBackground().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) => console.warn(`Registering task "${TASK_NAME}" failed.`, error),
  );
}
