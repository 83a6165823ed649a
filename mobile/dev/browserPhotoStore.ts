import type { PhotoStore } from '@/services/photoStore';

function openCache(): Promise<Cache> {
  return caches.open('dev.photoStore');
}

/** Keeps queued photos, unencrypted, in the browser's Cache Storage. */
export const browserPhotoStore: PhotoStore = {
  async savePhoto({ id }, sourceUri) {
    const content = await (await fetch(sourceUri)).blob();
    await (await openCache()).put(`/${id}`, new Response(content));
  },
  async loadPhoto({ id }) {
    const response = await (await openCache()).match(`/${id}`);
    if (!response) {
      throw new Error(`Photo ${id} is not stored.`);
    }
    return URL.createObjectURL(await response.blob());
  },
  async removePhoto(id) {
    await (await openCache()).delete(`/${id}`);
  },
  createFormPart: async (uri) => (await fetch(uri)).blob(),
  removeTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  // A browser has no image cache or temporary files that a page can reach.
  findCachedImage: async () => null,
  clearImageCache: async () => undefined,
  clearTemporaryFiles: async () => undefined,
};
