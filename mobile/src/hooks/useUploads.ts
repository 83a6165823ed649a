import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isUnsentUpload, type Upload } from '@/sync/upload';
import { uploadProgress, uploadQueue } from '@/sync/uploadQueue';

export function useUnsentUploads(): Upload[] {
  return useStore(
    uploadQueue.store,
    useShallow(({ items }) => items.filter(isUnsentUpload)),
  );
}

/** The number of a record's photos that its photo_count does not include yet. */
export function useQueuedPhotoCount(ownerId: string): number {
  return useStore(
    uploadQueue.store,
    ({ items }) =>
      items.filter((upload) => upload.owner.id === ownerId && isUnsentUpload(upload)).length,
  );
}

/** The sent fraction of an upload, or null unless it is being sent. */
export function useUploadProgress(id: string): number | null {
  return useStore(uploadProgress, ({ uploadId, fraction }) => (uploadId === id ? fraction : null));
}
