import type { NotificationRead } from '@/api/generated/api.schemas';
import type {
  NotificationPermission,
  NotificationTarget,
  Notifier,
  SystemNotification,
} from '@/services/notifier';
import type { PushGateway, PushHandler } from '@/services/pushGateway';

export class FakePushGateway implements PushGateway {
  registeredTokens: string[] = [];
  private handler: PushHandler | null = null;

  async register(token: string) {
    this.registeredTokens.push(token);
  }

  onReceive(handler: PushHandler) {
    this.handler = handler;
    return () => {
      this.handler = null;
    };
  }

  async emitNotifications(...notifications: NotificationRead[]) {
    await this.handler?.(notifications);
  }
}

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = { status: 'granted', allowsExactAlarms: true };
  channelNames: Record<string, string> = {};
  /** Everything that was ever shown, including what has left the tray. */
  shown: SystemNotification[] = [];
  tray: SystemNotification[] = [];
  scheduled = new Map<string, SystemNotification & { epochMs: number }>();
  private tapListener: ((target: NotificationTarget) => void) | null = null;

  async getPermission() {
    return { ...this.permission };
  }

  async requestPermission() {
    this.permission.status = 'granted';
  }

  async requestExactAlarms() {
    this.permission.allowsExactAlarms = true;
  }

  async setChannelNames(names: Record<string, string>) {
    this.channelNames = names;
  }

  async showNotification(notification: SystemNotification) {
    this.shown.push(notification);
    this.tray.push(notification);
  }

  async scheduleNotification(notification: SystemNotification, epochMs: number) {
    this.scheduled.set(notification.identifier, { ...notification, epochMs });
  }

  async cancelScheduledNotification(identifier: string) {
    this.scheduled.delete(identifier);
  }

  async removeAllNotifications() {
    this.tray = [];
    this.scheduled.clear();
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void) {
    this.tapListener = listener;
    return () => {
      this.tapListener = null;
    };
  }

  tapNewestNotification() {
    this.tapListener?.(this.tray.at(-1)!.target);
  }
}
