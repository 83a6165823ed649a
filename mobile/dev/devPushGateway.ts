import type { NotificationRead } from '@/api/generated/api.schemas';
import type { PushGateway, PushHandler } from '@/services/pushGateway';
import { socketPushGateway } from '@/sync/notifications/socketPushGateway';

let activeHandler: PushHandler | null = null;

function buildSampleNotification(): NotificationRead {
  const createdAt = new Date().toISOString();
  return {
    id: Date.now(),
    type: 'end_of_day',
    created_at: createdAt,
    read_at: null,
    parameters: { date: createdAt.slice(0, 10) },
    totals: [{ currency: 'TRY', income: '18500.00', expense: '3200.00', net: '15300.00' }],
  };
}

/** Call `emitNotifications()` in the JavaScript console. */
async function emitNotifications(notifications = [buildSampleNotification()]): Promise<void> {
  await activeHandler?.(notifications);
}

Object.assign(globalThis, { emitNotifications });

/** Passes on what the production gateway receives, and what emitNotifications is given. */
export const devPushGateway: PushGateway = {
  register: socketPushGateway.register,
  onReceive(handler) {
    activeHandler = handler;
    const unsubscribe = socketPushGateway.onReceive(handler);
    return () => {
      activeHandler = null;
      unsubscribe();
    };
  },
};
