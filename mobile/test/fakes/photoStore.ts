import type { PhotoStore } from '@/services/photoStore';

export interface FakePhotoStore extends PhotoStore {
  /** The source URI of each saved photo, by id. */
  savedUris: Map<string, string>;
}

export function createFakePhotoStore(): FakePhotoStore {
  const savedUris = new Map<string, string>();
  return {
    savedUris,
    savePhoto: async ({ id }, sourceUri) => void savedUris.set(id, sourceUri),
    loadPhoto: async ({ id }) =>
      savedUris.get(id) ?? Promise.reject(new Error(`Photo ${id} is not stored.`)),
    removePhoto: async (id) => void savedUris.delete(id),
    createFormPart: async (uri) => new Blob([uri]),
    findCachedImage: async () => null,
    clearImageCache: jest.fn(async () => undefined),
    removeTemporaryFile: jest.fn(async () => undefined),
    clearTemporaryFiles: jest.fn(async () => undefined),
  };
}
