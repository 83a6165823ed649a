import type { QueryObserverOptions } from '@tanstack/react-query';

import { listPhotos } from '@/api/generated/api';
import type { PhotoRead } from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';

import type { PhotoScope } from './photoOverlay';
import { fetchSnapshot, type Snapshot } from './snapshot';
import { evictPhotos } from './uploadCleanup';

type PhotoSnapshot = Snapshot<PhotoRead[]>;

/** Return the query of the photos in scope. A refetch evicts those that the server has deleted. */
export function buildPhotoListQuery(scope: PhotoScope): QueryObserverOptions<PhotoSnapshot> {
  return {
    queryKey: ['photos', 'list', scope],
    async queryFn({ client, queryKey }) {
      const snapshot = await fetchSnapshot(() =>
        fetchAllPages((page) => listPhotos({ ...scope, ...page })),
      );
      const listedIds = snapshot.value.map(({ id }) => id);
      const previousPhotos = client.getQueryData<PhotoSnapshot>(queryKey)?.value ?? [];
      const removedIds = previousPhotos.map(({ id }) => id).filter((id) => !listedIds.includes(id));
      if (removedIds.length > 0) {
        await evictPhotos(({ id }) => removedIds.includes(id));
      }
      return snapshot;
    },
  };
}
