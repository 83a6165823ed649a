import { QueryObserver } from '@tanstack/react-query';

import { getMe } from '@/api/generated/api';
import type { MeRead } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/queryClient';
import type { MemberStorage } from '@/services/memberStorage';
import { useSessionStore } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';

import { filterByEntity } from './mutation';
import { mutationQueue, retryReadOnlyRejections } from './mutationQueue';
import { applyOverlay } from './overlay';
import { fetchSnapshot, type Snapshot } from './snapshot';
import { retryFailedUploads } from './uploadQueue';

// Stored apart from the query cache, which expires: no screen can render without it.
const STORAGE_NAME = 'cache/me';

export function storeMe(storage: MemberStorage, snapshot: Snapshot<MeRead>): Promise<void> {
  return storage.writeValue(STORAGE_NAME, snapshot);
}

/** Publish the member, with queued profile changes applied, to the session and settings stores. */
function publishMe({ value, requestedAt }: Snapshot<MeRead>): void {
  const mutations = filterByEntity(mutationQueue.items, 'profile');
  const [member] = applyOverlay([value.member], requestedAt, mutations);
  const me = { ...value, member };
  if (JSON.stringify(me) !== JSON.stringify(useSessionStore.getState().me)) {
    useSessionStore.setState({ me });
  }
  const { locale, theme } = useSettingsStore.getState();
  if (locale !== member.locale || theme !== member.theme) {
    useSettingsStore.setState({ locale: member.locale, theme: member.theme });
  }
}

/** Keep the signed-in member and their clinic current. Returns a function that stops it. */
export async function startMeSync(storage: MemberStorage): Promise<() => void> {
  async function fetchMe(): Promise<Snapshot<MeRead>> {
    const fetched = await fetchSnapshot(getMe);
    await storeMe(storage, fetched);
    if (fetched.value.clinic.status !== 'read_only') {
      await retryReadOnlyRejections();
      await retryFailedUploads('clinic_read_only');
    }
    return fetched;
  }

  let [snapshot] = await storage.readValues<Snapshot<MeRead>>(STORAGE_NAME);
  publishMe(snapshot);

  const observer = new QueryObserver(queryClient, {
    queryKey: ['me'],
    queryFn: fetchMe,
    meta: { isTransient: true },
    // No live event announces the end of the trial.
    refetchInterval: 10 * 60 * 1000,
  });
  const unsubscribers = [
    observer.subscribe(({ data }) => {
      snapshot = data ?? snapshot;
      publishMe(snapshot);
    }),
    mutationQueue.store.subscribe(() => publishMe(snapshot)),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export async function hasStoredMe(storage: MemberStorage): Promise<boolean> {
  return (await storage.readValues(STORAGE_NAME)).length > 0;
}
