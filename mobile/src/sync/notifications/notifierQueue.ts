import type { Notifier } from '@/services/notifier';
import { getServices } from '@/services/registry';

let lastTask: Promise<void> = Promise.resolve();

/**
 * Run task after all earlier ones, so that a reminder is never both scheduled and shown, and
 * nothing appears after sign-out has cleared the tray. A failure is logged and never rejects.
 */
export function runNotifierTask(task: (notifier: Notifier) => Promise<void>): Promise<void> {
  lastTask = lastTask
    .then(() => task(getServices().notifier))
    .catch((error: unknown) => console.warn('A notifier task failed.', error));
  return lastTask;
}

export function waitForNotifierTasks(): Promise<void> {
  return lastTask;
}
