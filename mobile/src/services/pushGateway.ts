import type { NotificationRead } from '@/api/generated/api.schemas';

/** Receives notifications oldest first: one when connected, or all that were missed. */
export type PushHandler = (notifications: NotificationRead[]) => Promise<void>;

/** Delivers the signed-in member's notifications to this phone, each of them once. */
export interface PushGateway {
  register(token: string): Promise<void>;
  /** Returns an unsubscribe function. */
  onReceive(handler: PushHandler): () => void;
}
