import { create } from 'zustand';

import type { MemberStorage } from '@/services/memberStorage';

import type { SessionOrigin, StopTask } from './sessionTasks';

// Outside `cache/`, so the offer does not return with the next sign-in.
const STORAGE_NAME = 'isPasskeyOfferClosed';

let memberStorage: MemberStorage;

export const usePasskeyOfferStore = create(() => ({ isOpen: false }));

export function closePasskeyOffer(): void {
  usePasskeyOfferStore.setState({ isOpen: false });
  // If the write fails, the offer only returns at the next launch.
  memberStorage.writeValue(STORAGE_NAME, true).catch(() => undefined);
}

/** Keep the offer open from a member's first code sign-in on this phone until they answer it. */
export async function startPasskeyOffer(
  storage: MemberStorage,
  origin: SessionOrigin,
): Promise<StopTask> {
  memberStorage = storage;
  if (origin === 'passkey') {
    closePasskeyOffer();
  } else {
    const [isClosed] = await storage.readValues<boolean>(STORAGE_NAME);
    usePasskeyOfferStore.setState({ isOpen: !isClosed });
  }
  return () => usePasskeyOfferStore.setState({ isOpen: false });
}
