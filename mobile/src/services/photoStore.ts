import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export interface StoredPhoto {
  id: string;
  /** An AES key in hexadecimal. It is kept in the member's storage, so only they can read the file. */
  encryptionKey: string;
}

/** The photo files on the phone: those of queued uploads, temporary ones and the image cache. */
export interface PhotoStore {
  /** Keep a copy of the JPEG at sourceUri that survives a restart and a purge of the caches. */
  savePhoto(photo: StoredPhoto, sourceUri: string): Promise<void>;
  /** Resolves to the URI of a temporary, unencrypted copy. */
  loadPhoto(photo: StoredPhoto): Promise<string>;
  removePhoto(id: string): Promise<void>;
  /** Resolves to a value that FormData sends as the JPEG at uri. */
  createFormPart(uri: string): Promise<Blob>;
  /** Resolves to the URI of the image that expo-image has cached under cacheKey, or to null. */
  findCachedImage(cacheKey: string): Promise<string | null>;
  clearImageCache(): Promise<void>;
  /** Does nothing unless uri is in the app's cache, so a library's original is never removed. */
  removeTemporaryFile(uri: string): Promise<void>;
  clearTemporaryFiles(): Promise<void>;
}

const UPLOAD_DIRECTORY = 'uploads';
// The last three are where expo-camera, expo-image-picker and expo-image-manipulator write.
const TEMPORARY_DIRECTORIES = [UPLOAD_DIRECTORY, 'Camera', 'ImagePicker', 'ImageManipulator'];

// Paths are derived on each use: iOS moves the app's container when the app is updated.
function getEncryptedFile(id: string): File {
  return new File(Paths.document, UPLOAD_DIRECTORY, id);
}

function getDecryptedFile(id: string): File {
  return new File(Paths.cache, UPLOAD_DIRECTORY, `${id}.jpg`);
}

/** Synchronous, so that a concurrent loadPhoto never finds a partly written file. */
function writeFile(file: File, content: Uint8Array): void {
  file.create({ intermediates: true, overwrite: true });
  try {
    file.writeSync(content);
  } catch (error) {
    file.delete();
    throw error;
  }
}

function removeIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const devicePhotoStore: PhotoStore = {
  async savePhoto({ id, encryptionKey }, sourceUri) {
    const key = await AESEncryptionKey.import(encryptionKey, 'hex');
    const sealed = await aesEncryptAsync(await new File(sourceUri).bytes(), key);
    writeFile(getEncryptedFile(id), await sealed.combined());
  },

  async loadPhoto({ id, encryptionKey }) {
    const decryptedFile = getDecryptedFile(id);
    if (!decryptedFile.exists) {
      const key = await AESEncryptionKey.import(encryptionKey, 'hex');
      const sealed = AESSealedData.fromCombined(await getEncryptedFile(id).bytes());
      const content = await aesDecryptAsync(sealed, key);
      // A concurrent call may have written the file, and its caller may be reading it.
      if (!decryptedFile.exists) {
        writeFile(decryptedFile, content);
      }
    }
    return decryptedFile.uri;
  },

  async removePhoto(id) {
    removeIfExists(getEncryptedFile(id));
    removeIfExists(getDecryptedFile(id));
  },

  // React Native's FormData takes this object in place of a Blob, and streams the file from disk.
  createFormPart: async (uri) =>
    ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,

  async findCachedImage(cacheKey) {
    const path = await Image.getCachePathAsync(cacheKey);
    return path && `file://${path}`;
  },

  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },

  async removeTemporaryFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) {
      removeIfExists(new File(uri));
    }
  },

  async clearTemporaryFiles() {
    TEMPORARY_DIRECTORIES.forEach((name) => removeIfExists(new Directory(Paths.cache, name)));
  },
};
