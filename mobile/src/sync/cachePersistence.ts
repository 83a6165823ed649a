import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { CACHE_LIFETIME_MS, queryClient } from '@/api/queryClient';
import type { MemberStorage } from '@/services/memberStorage';

import { ENTITY_CONFIGS } from './entities';
import { isUnsent, type Mutation } from './mutation';
import { mutationQueue } from './mutationQueue';
import { isContainedIn } from './overlay';
import { advanceTimestamp, getRequestedAt } from './snapshot';

type PersistedQuery = DehydratedState['queries'][number];

const STORAGE_NAME = 'cache/queries';
const FORMAT_VERSION = '1';
const SAVE_DELAY_MS = 500;
// Android's AsyncStorage holds about 2 MB per row and 6 MB in all. Base64 adds a third.
const MAX_CACHE_BYTES = 1_200_000;
const MAX_PAGES_PER_QUERY = 4;
const STALE_QUERY_GRACE_MS = 24 * 60 * 60 * 1000;

export function truncatePages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) {
    return data;
  }
  return {
    pages: pages.slice(0, MAX_PAGES_PER_QUERY),
    pageParams: pageParams.slice(0, MAX_PAGES_PER_QUERY),
  };
}

/** Return the most recently fetched queries that fit in MAX_CACHE_BYTES. */
function selectQueriesToPersist(queries: PersistedQuery[]): PersistedQuery[] {
  const newestFirst = [...queries].sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  const selected: PersistedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of newestFirst) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount <= remainingBytes) {
      selected.push(query);
      remainingBytes -= byteCount;
    }
  }
  return selected;
}

/**
 * An acknowledged mutation can leave the overlay once every persisted query of its entity contains
 * it. A screen that is never reopened is never refetched, so after a day one query is enough.
 */
function isPersistedInCache(mutation: Mutation, queries: PersistedQuery[]): boolean {
  // The member and the patient index are transient here because they have their own storage rows.
  const transientQueries = queryClient
    .getQueryCache()
    .findAll({ type: 'active', predicate: (query) => query.meta?.isTransient === true });
  const containment = [...queries, ...transientQueries]
    .filter((query) => query.queryKey[0] === ENTITY_CONFIGS[mutation.entity].queryRoot)
    .flatMap((query) => getRequestedAt(query.state.data) ?? [])
    .map((requestedAt) => isContainedIn(mutation, requestedAt));
  const isPastGrace = isContainedIn(mutation, Date.now() - STALE_QUERY_GRACE_MS);
  return containment.includes(true) && (isPastGrace || !containment.includes(false));
}

function createPersister(storage: MemberStorage): Persister {
  return {
    async persistClient(client) {
      const queries = selectQueriesToPersist(client.clientState.queries);
      await storage.writeValue(STORAGE_NAME, {
        ...client,
        clientState: { queries, mutations: [] },
      });
      await mutationQueue.removeItems((mutation) => isPersistedInCache(mutation, queries));
    },
    restoreClient: async () => (await storage.readValues<PersistedClient>(STORAGE_NAME))[0],
    removeClient: () => storage.removeValue(STORAGE_NAME),
  };
}

/** Restore the query cache and save it after each fetch. Returns a function that stops saving. */
export async function startCachePersistence(storage: MemberStorage): Promise<() => void> {
  const options = { queryClient, persister: createPersister(storage), buster: FORMAT_VERSION };
  await persistQueryClientRestore({ ...options, maxAge: CACHE_LIFETIME_MS });
  for (const query of queryClient.getQueryCache().getAll()) {
    advanceTimestamp(getRequestedAt(query.state.data) ?? 0);
    query.invalidate();
  }

  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveCache(): void {
    saveTimer = undefined;
    persistQueryClientSave({
      ...options,
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
        serializeData: truncatePages,
      },
    }).catch((error: unknown) => console.warn('Saving the query cache failed.', error));
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const hasChanged =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    const mayReleaseMutations = !mutationQueue.items.every(isUnsent);
    if (hasChanged && (!event.query.meta?.isTransient || mayReleaseMutations)) {
      saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(saveTimer);
  };
}
