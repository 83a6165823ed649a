import type { MemberStorage } from '@/services/memberStorage';

import { startAppLock } from './appLock';
import { startCachePersistence } from './cachePersistence';
import { startLiveEvents } from './liveEvents';
import { startMeSync } from './meSync';
import { startMutationWorker } from './mutationWorker';
import { startNotifications } from './notifications/sessionTask';
import { startPasskeyOffer } from './passkeyOffer';
import { startPatientIndex } from './patientIndex';
import { startScheduleSync } from './schedule';
import { startUploadCleanup } from './uploadCleanup';
import { startUploadWorker } from './uploadWorker';

export type SessionOrigin = 'code' | 'passkey' | 'restore';

export type StopTask = () => void | Promise<void>;

/** Work that runs while a member is signed in. Starting it must not wait for the network. */
type StartTask = (storage: MemberStorage, origin: SessionOrigin) => StopTask | Promise<StopTask>;

/** Started in this order, and stopped in reverse order when the session ends. */
export const SESSION_TASKS: StartTask[] = [
  startAppLock,
  startPasskeyOffer,
  startCachePersistence,
  startMeSync,
  startPatientIndex,
  startScheduleSync,
  startUploadCleanup,
  startMutationWorker,
  startUploadWorker,
  startNotifications,
  startLiveEvents,
];
