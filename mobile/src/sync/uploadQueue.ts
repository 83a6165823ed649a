import { AESEncryptionKey } from 'expo-crypto';
import { createStore } from 'zustand';

import { i18n } from '@/i18n';
import { MemberStorage } from '@/services/memberStorage';
import { getServices } from '@/services/registry';
import { requestConfirmation } from '@/stores/confirmation';

import { PersistedList } from './persistedList';
import { getNextTimestamp } from './snapshot';
import {
  isInGallery,
  isUnsentUpload,
  type PhotoDraft,
  type PhotoOwner,
  type Upload,
  type UploadFailure,
} from './upload';

const FORMAT_VERSION = 1;

/** Separate from the mutation queue, so that a slow photo never delays a payment. */
export const uploadQueue = new PersistedList<Upload>('uploads', FORMAT_VERSION);

/** The upload that is being sent, and the fraction of its bytes that has left the phone. */
export const uploadProgress = createStore<{ uploadId: string | null; fraction: number }>(() => ({
  uploadId: null,
  fraction: 0,
}));

async function enqueuePhoto(owner: PhotoOwner, { uri, ...fields }: PhotoDraft): Promise<void> {
  const encryptionKey = await (await AESEncryptionKey.generate()).encoded('hex');
  const queuedAt = getNextTimestamp();
  const upload: Upload = { ...fields, owner, encryptionKey, queuedAt, status: 'pending' };
  const { photoStore } = getServices();
  await photoStore.savePhoto(upload, uri);
  await uploadQueue.putItem(upload);
  // If this fails, the next start removes the unencrypted draft.
  await photoStore.removeTemporaryFile(uri).catch(() => undefined);
}

async function offerEnqueueRetry(owner: PhotoOwner, drafts: PhotoDraft[]): Promise<void> {
  const shouldRetry = await requestConfirmation({
    title: i18n.t('photos.notStored.title', { count: drafts.length }),
    message: i18n.t('photos.notStored.message'),
    confirmLabel: i18n.t('common.tryAgain'),
    cancelLabel: i18n.t('photos.discard'),
  });
  if (shouldRetry) {
    await enqueuePhotos(owner, drafts);
  }
}

/**
 * Call after queuing the owner's create. It never rejects, because a form that stayed open would
 * create the owner again. If the phone cannot store a photo, the user is asked to retry.
 */
export async function enqueuePhotos(owner: PhotoOwner, drafts: PhotoDraft[]): Promise<void> {
  const unstoredDrafts: PhotoDraft[] = [];
  for (const draft of drafts) {
    await enqueuePhoto(owner, draft).catch(() => unstoredDrafts.push(draft));
  }
  if (unstoredDrafts.length > 0) {
    void offerEnqueueRetry(owner, unstoredDrafts);
  }
}

export function retryUpload(upload: Upload): Promise<void> {
  return uploadQueue.putItem({ ...upload, status: 'pending', failure: undefined });
}

export async function retryFailedUploads(failure: UploadFailure): Promise<void> {
  const failedUploads = uploadQueue.items.filter((upload) => upload.failure === failure);
  await Promise.all(failedUploads.map(retryUpload));
}

async function removeFiles(uploads: Upload[]): Promise<void> {
  await Promise.all(uploads.map(({ id }) => getServices().photoStore.removePhoto(id)));
}

/** Remove the uploads that match predicate, and then their files. */
export async function discardUploads(predicate: (upload: Upload) => boolean): Promise<void> {
  const discardedUploads = uploadQueue.items.filter(predicate);
  await uploadQueue.removeItems(predicate);
  await removeFiles(discardedUploads);
}

/** Call after deleting a patient, which bypasses the mutation queue. */
export function discardPatientUploads(patientId: string): Promise<void> {
  return discardUploads(({ owner }) => isInGallery(owner, patientId));
}

/** Remove every image from the phone, except the encrypted files of unsent uploads. */
export async function wipeCachedPhotos(): Promise<void> {
  const { photoStore } = getServices();
  await Promise.all([
    discardUploads((upload) => !isUnsentUpload(upload)),
    photoStore.clearImageCache(),
    photoStore.clearTemporaryFiles(),
  ]);
}

/** Remove the files of a deleted account's unsent uploads. */
export async function eraseUploadFiles(storageId: string): Promise<void> {
  const uploads = await uploadQueue.readItems(await MemberStorage.open(storageId));
  await removeFiles(uploads);
}
