import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { enqueueDelete } from '@/sync/mutationQueue';
import { buildPhotoListQuery } from '@/sync/photoList';
import { applyPhotoOverlay, isInScope, type Photo, type PhotoScope } from '@/sync/photoOverlay';
import { discardUploads, uploadQueue } from '@/sync/uploadQueue';

import { useMe } from './useMe';
import { useEntityMutations } from './useMutationQueue';

/** The photos in scope, newest first, with queued uploads and deletions laid over them. */
export function usePhotos(scope: PhotoScope): { photos: Photo[]; query: UseQueryResult } {
  const memberId = useMe().member.id;
  const query = useQuery(buildPhotoListQuery(scope));
  const uploads = useStore(
    uploadQueue.store,
    useShallow(({ items }) => items.filter(({ owner }) => isInScope(owner, scope))),
  );
  const deletions = useEntityMutations('photo');
  const photos = useMemo(
    () => applyPhotoOverlay(query.data, uploads, deletions, memberId),
    [query.data, uploads, deletions, memberId],
  );
  return { photos, query };
}

/** Queue the deletion of an uploaded photo, or discard an unsent one. */
export async function removePhoto({ id, owner_id, upload_state }: Photo): Promise<void> {
  if (upload_state === 'uploaded') {
    await enqueueDelete('photo', { id, owner_id });
  }
  await discardUploads((upload) => upload.id === id);
}
