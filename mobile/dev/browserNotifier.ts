/** The system tray of the browser preview. */
import type { Notifier, SystemNotification } from '@/services/notifier';

import './browserNotifier.css';
import { readState, updateState } from './browserNotifierState';

const BANNER_DURATION_MS = 5_000;
const SCHEDULE_POLL_MS = 500;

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
