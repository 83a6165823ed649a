import { enqueueCreate } from '@/sync/mutationQueue';
import { enqueuePhotos } from '@/sync/uploadQueue';

import { buildTransaction } from './builders';
import { buildDraft, getPhotoStore, getServerPhotos, PATIENT_OWNER, storeUpload } from './photos';
import { advancePastRetries } from './queue';
import { server } from '../fakes/server';

export const TRANSACTION = buildTransaction();

export async function sendPhoto(owner = PATIENT_OWNER) {
  await enqueuePhotos(owner, [buildDraft('photo-1')]);
  await advancePastRetries();
}

export async function sendTransactionWithPhoto() {
  await enqueueCreate('transaction', TRANSACTION);
  await sendPhoto({ type: 'transaction', id: TRANSACTION.id });
}

/** Block each upload's request until the returned function is called. */
export function blockUploads() {
  const { promise, resolve } = Promise.withResolvers<void>();
  server.setHandler('POST /photos', (...args) => promise.then(() => storeUpload(...args)));
  return resolve;
}

export function listServerPhotoIds() {
  return getServerPhotos().rows.map(({ id }) => id);
}

export function listSavedPhotoIds() {
  return [...getPhotoStore().savedUris.keys()];
}
