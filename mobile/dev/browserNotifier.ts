/** The system tray of the browser preview. End-to-end tests use its values in localStorage. */
import type {
  NotificationPermission,
  NotificationTarget,
  Notifier,
  SystemNotification,
} from '@/services/notifier';

import './browserNotifier.css';

const BANNER_DURATION_MS = 5_000;
const SCHEDULE_POLL_MS = 500;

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

function readState(): BrowserNotifierState {
  return { ...INITIAL_STATE, ...JSON.parse(localStorage.getItem('dev.notifier') ?? '{}') };
}

function updateState(changes: Partial<BrowserNotifierState>): void {
  localStorage.setItem('dev.notifier', JSON.stringify({ ...readState(), ...changes }));
}

function showBanner({ title, body, target }: SystemNotification): void {
  const banner = document.createElement('div');
  banner.className = 'notification-banner';
  Object.assign(banner.dataset, { title, body });
  banner.addEventListener('click', () => {
    banner.remove();
    updateState({ pendingTap: target });
    dispatchEvent(new Event('dev.notifier.tap'));
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

async function showNotification(notification: SystemNotification): Promise<void> {
  updateState({ shown: [...readState().shown, notification] });
  showBanner(notification);
}

async function cancelScheduledNotification(identifier: string): Promise<void> {
  updateState({
    scheduled: readState().scheduled.filter((item) => item.identifier !== identifier),
  });
}

async function grantPermission(): Promise<void> {
  updateState({ permission: { status: 'granted', allowsExactAlarms: true } });
}

setInterval(async () => {
  for (const notification of readState().scheduled.filter(({ epochMs }) => epochMs <= Date.now())) {
    await cancelScheduledNotification(notification.identifier);
    await showNotification(notification);
  }
}, SCHEDULE_POLL_MS);

export const browserNotifier: Notifier = {
  getPermission: async () => readState().permission,
  requestPermission: grantPermission,
  requestExactAlarms: grantPermission,
  setChannelNames: async () => undefined,
  showNotification,
  cancelScheduledNotification,
  removeAllNotifications: async () => updateState({ shown: [], scheduled: [], pendingTap: null }),

  async scheduleNotification(notification, epochMs) {
    await cancelScheduledNotification(notification.identifier);
    updateState({ scheduled: [...readState().scheduled, { ...notification, epochMs }] });
  },

  subscribeToTaps(listener) {
    function reportPendingTap(): void {
      const { pendingTap } = readState();
      if (pendingTap) {
        updateState({ pendingTap: null });
        listener(pendingTap);
      }
    }
    reportPendingTap();
    addEventListener('dev.notifier.tap', reportPendingTap);
    return () => removeEventListener('dev.notifier.tap', reportPendingTap);
  },
};
