/** Kept in localStorage, where it outlives a reload and end-to-end tests can use it. */
import type {
  NotificationPermission,
  NotificationTarget,
  SystemNotification,
} from '@/services/notifier';

export interface BrowserNotifierState {
  permission: NotificationPermission;
  /** Unlike a phone's tray, this keeps a repeated identifier twice, so that tests detect it. */
  shown: SystemNotification[];
  scheduled: (SystemNotification & { epochMs: number })[];
  /** A tap that no subscriber has received, such as the one that launches the app. */
  pendingTap: NotificationTarget | null;
}

const INITIAL_STATE: BrowserNotifierState = {
  permission: { status: 'requestable', allowsExactAlarms: true },
  shown: [],
  scheduled: [],
  pendingTap: null,
};

export function readState(): BrowserNotifierState {
  return { ...INITIAL_STATE, ...JSON.parse(localStorage.getItem('dev.notifier') ?? '{}') };
}

export function updateState(changes: Partial<BrowserNotifierState>): void {
  localStorage.setItem('dev.notifier', JSON.stringify({ ...readState(), ...changes }));
}
