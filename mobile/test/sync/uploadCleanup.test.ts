import { queryClient } from '@/api/queryClient';
import { useSessionStore } from '@/stores/session';
import { discardMutation, enqueueDelete, mutationQueue } from '@/sync/mutationQueue';
import { buildPhotoListQuery } from '@/sync/photoList';
import { endSession, eraseMemberData } from '@/sync/sessionLifecycle';
import {
  discardPatientUploads,
  discardUploads,
  enqueuePhotos,
  uploadQueue,
} from '@/sync/uploadQueue';

import { server } from '../fakes/server';
import { buildTransaction } from '../support/builders';
import {
  buildDraft,
  getPhotoStore,
  getServerPhotos,
  PATIENT_OWNER,
  storeUpload,
} from '../support/photos';
import { advancePastRetries, goOffline, goOnline } from '../support/queue';
import { restartApp, startTestSession } from '../support/session';
import {
  blockUploads,
  listSavedPhotoIds,
  listServerPhotoIds,
  sendPhoto,
  sendTransactionWithPhoto,
  TRANSACTION,
} from '../support/uploads';

function fetchGallery() {
  return queryClient.query({
    ...buildPhotoListQuery({ patient_id: PATIENT_OWNER.id }),
    staleTime: 0,
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  server.setHandler('POST /photos', storeUpload);
  await startTestSession();
});

describe('the image cache', () => {
  it("is cleared once a photo's deletion is stored", async () => {
    await enqueueDelete('photo', { id: 'photo-1', owner_id: PATIENT_OWNER.id });
    await advancePastRetries();

    expect(getPhotoStore().clearImageCache).toHaveBeenCalledTimes(1);
  });

  it.each([
    [1, 2],
    [0, 0],
  ])('is cleared %i times by deleting a record with %i photos', async (expected, photo_count) => {
    await enqueueDelete('transaction', buildTransaction({ photo_count }));
    await advancePastRetries();

    expect(getPhotoStore().clearImageCache).toHaveBeenCalledTimes(expected);
  });

  it("is cleared, with the photo's file, when a refetched list lacks a photo", async () => {
    await sendPhoto();
    await fetchGallery();
    getServerPhotos().rows = [];

    await fetchGallery();

    expect(getPhotoStore().clearImageCache).toHaveBeenCalledTimes(1);
    expect(listSavedPhotoIds()).toEqual([]);
  });

  it('is kept when a refetched list is unchanged', async () => {
    await sendPhoto();
    await fetchGallery();

    await fetchGallery();

    expect(getPhotoStore().clearImageCache).not.toHaveBeenCalled();
  });
});

describe('removal', () => {
  it('removes the unencrypted draft of a queued photo', async () => {
    await enqueuePhotos(PATIENT_OWNER, [buildDraft('photo-1')]);

    expect(getPhotoStore().removeTemporaryFile).toHaveBeenCalledWith('file:///cache/photo-1.jpg');
  });

  it("drops a photo when its owner's create is discarded", async () => {
    goOffline();
    await sendTransactionWithPhoto();

    await discardMutation(mutationQueue.items[0]);
    await advancePastRetries();

    expect(uploadQueue.items).toEqual([]);
    expect(listSavedPhotoIds()).toEqual([]);
  });

  it('never sends the photo of an owner that was deleted offline', async () => {
    goOffline();
    await sendTransactionWithPhoto();
    await enqueueDelete('transaction', TRANSACTION);

    await goOnline();

    expect(uploadQueue.items).toEqual([]);
    expect(server.listRequests('POST /photos')).toEqual([]);
  });

  it("drops a deleted patient's gallery photos but not a payment's", async () => {
    goOffline();
    const patientId = PATIENT_OWNER.id;
    await enqueuePhotos(PATIENT_OWNER, [buildDraft('portrait')]);
    await enqueuePhotos({ type: 'appointment', id: 'a', patientId }, [buildDraft('surgery')]);
    await enqueuePhotos({ type: 'transaction', id: 't' }, [buildDraft('receipt')]);

    await discardPatientUploads(patientId);

    expect(listSavedPhotoIds()).toEqual(['receipt']);
  });

  it('deletes a photo from the server if it was discarded during its upload', async () => {
    const unblockUploads = blockUploads();
    await sendPhoto();

    await discardUploads(() => true);
    unblockUploads();
    await advancePastRetries();

    expect(server.listRequests('DELETE /photos/photo-1')).toHaveLength(1);
  });

  it("removes an uploaded photo's file at the first start after a day", async () => {
    await sendPhoto();
    jest.setSystemTime(Date.now() + 25 * 60 * 60 * 1000);

    await restartApp();

    expect(listSavedPhotoIds()).toEqual([]);
  });
});

describe('the end of a session', () => {
  it('wipes the image cache, temporary files and the files of uploaded photos', async () => {
    await sendPhoto();
    jest.mocked(getPhotoStore().clearTemporaryFiles).mockClear();

    await endSession();

    expect(listSavedPhotoIds()).toEqual([]);
    expect(getPhotoStore().clearImageCache).toHaveBeenCalled();
    expect(getPhotoStore().clearTemporaryFiles).toHaveBeenCalled();
  });

  it.each([
    ['member-selin', ['photo-1']],
    ['member-elif', []],
  ])("after Selin's sign-out, a sign-in of %s uploads %j", async (memberId, expectedIds) => {
    goOffline();
    await sendPhoto();
    await endSession();
    server.me.member.id = memberId;

    await startTestSession();
    await goOnline();

    expect(listServerPhotoIds()).toEqual(expectedIds);
  });

  it("erases a deleted account's unsent photos", async () => {
    goOffline();
    await sendPhoto();

    await eraseMemberData(useSessionStore.getState().credentials!.storageId);

    expect(listSavedPhotoIds()).toEqual([]);
  });
});
