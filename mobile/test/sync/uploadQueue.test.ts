import { queryClient } from '@/api/queryClient';
import { resolveConfirmation, useConfirmationStore } from '@/stores/confirmation';
import { useSessionStore } from '@/stores/session';
import { useToastStore } from '@/stores/toast';
import { discardMutation, enqueueCreate, enqueueDelete, mutationQueue } from '@/sync/mutationQueue';
import { endSession, eraseMemberData } from '@/sync/sessionLifecycle';
import {
  discardPatientUploads,
  discardUploads,
  enqueuePhotos,
  retryUpload,
  uploadQueue,
} from '@/sync/uploadQueue';

import { buildError, server } from '../fakes/server';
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

const TRANSACTION = buildTransaction();

async function sendPhoto(owner = PATIENT_OWNER) {
  await enqueuePhotos(owner, [buildDraft('photo-1')]);
  await advancePastRetries();
}

async function sendTransactionWithPhoto() {
  await enqueueCreate('transaction', TRANSACTION);
  await sendPhoto({ type: 'transaction', id: TRANSACTION.id });
}

async function retryFirstUpload() {
  await retryUpload(uploadQueue.items[0]);
  await advancePastRetries();
}

/** Hold each upload's request until the returned function is called. */
function holdUploads() {
  const { promise, resolve } = Promise.withResolvers<void>();
  server.setHandler('POST /photos', (...args) => promise.then(() => storeUpload(...args)));
  return resolve;
}

function listServerPhotoIds() {
  return getServerPhotos().rows.map(({ id }) => id);
}

function listSavedPhotoIds() {
  return [...getPhotoStore().savedUris.keys()];
}

beforeEach(async () => {
  jest.useFakeTimers();
  server.setHandler('POST /photos', storeUpload);
  await startTestSession();
});

describe('sending', () => {
  it('uploads offline photos in order after a restart and a reconnect', async () => {
    goOffline();
    await enqueuePhotos(PATIENT_OWNER, ['a', 'b', 'c'].map(buildDraft));
    await restartApp();

    await goOnline();

    expect(listServerPhotoIds()).toEqual(['a', 'b', 'c']);
  });

  it("holds a photo back while its owner's create is unsent", async () => {
    server.setHandler('POST /transactions', () => buildError(503, 'database_unavailable'));

    await sendTransactionWithPhoto();

    expect(server.listRequests('POST /photos')).toEqual([]);
  });

  it('uploads a photo once its owner is stored', async () => {
    goOffline();
    await sendTransactionWithPhoto();

    await goOnline();

    expect(getServerPhotos().rows).toMatchObject([{ id: 'photo-1', owner_id: TRANSACTION.id }]);
  });

  it('does not delay a payment behind a slow photo', async () => {
    holdUploads();
    await sendPhoto();

    await enqueueCreate('transaction', TRANSACTION);
    await advancePastRetries();

    expect(server.transactions.rows).toHaveLength(1);
  });

  it('treats a photo that already exists as uploaded', async () => {
    server.setHandler('POST /photos', () => buildError(409, 'already_exists'));

    await sendPhoto();

    expect(uploadQueue.items).toMatchObject([{ status: 'acknowledged' }]);
  });
});

describe('failures', () => {
  it.each([
    ['network_error', 3, null],
    ['storage_unavailable', 3, buildError(503, 'storage_unavailable')],
    ['internal_error', 3, buildError(500, 'internal_error')],
    ['photo_limit_reached', 1, buildError(422, 'photo_limit_reached')],
  ])(
    'marks an upload failed with %s after %i attempts',
    async (failure, attemptCount, response) => {
      server.setHandler('POST /photos', () => response);

      await sendPhoto();

      expect(uploadQueue.items).toMatchObject([{ status: 'failed', failure }]);
      expect(server.listRequests('POST /photos')).toHaveLength(attemptCount);
    },
  );

  it('stores one photo if every response is lost and the user retries twice', async () => {
    server.setHandler('POST /photos', (...args) => storeUpload(...args) && null);
    await sendPhoto();

    await retryFirstUpload();
    await retryFirstUpload();

    expect(server.listRequests('POST /photos')).toHaveLength(9);
    expect(listServerPhotoIds()).toEqual(['photo-1']);
  });

  it('retries a network failure by itself after a reconnect', async () => {
    server.setHandler('POST /photos', () => null);
    await sendPhoto();
    goOffline();
    server.setHandler('POST /photos', storeUpload);

    await goOnline();

    expect(listServerPhotoIds()).toEqual(['photo-1']);
  });

  it('resends a photo once a read-only clinic is activated', async () => {
    server.me.clinic.status = 'read_only';
    server.setHandler('POST /photos', () => buildError(403, 'clinic_read_only'));
    await sendPhoto();
    server.me.clinic.status = 'active';
    server.setHandler('POST /photos', storeUpload);

    await queryClient.invalidateQueries({ queryKey: ['me'] });
    await advancePastRetries();

    expect(listServerPhotoIds()).toEqual(['photo-1']);
  });

  it('continues with the next photo after one whose file is missing', async () => {
    goOffline();
    await enqueuePhotos(PATIENT_OWNER, ['a', 'b'].map(buildDraft));
    getPhotoStore().savedUris.delete('a');

    await goOnline();

    expect(uploadQueue.items).toMatchObject([
      { failure: 'file_unreadable' },
      { status: 'acknowledged' },
    ]);
  });

  it('offers a retry for a photo that the phone could not store', async () => {
    jest.spyOn(getPhotoStore(), 'savePhoto').mockRejectedValueOnce(new Error('Disk full'));
    await sendPhoto();

    resolveConfirmation(true);
    await advancePastRetries();

    expect(useConfirmationStore.getState().confirmation?.title).toBe('1 photo couldn’t be saved');
    expect(listServerPhotoIds()).toEqual(['photo-1']);
  });
});

describe('removal', () => {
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

  it('drops the photo of an owner that a teammate deleted, and says so', async () => {
    server.setHandler('POST /photos', () => buildError(404, 'not_found', { field: 'owner_id' }));

    await sendPhoto();

    expect(uploadQueue.items).toEqual([]);
    expect(useToastStore.getState().toast?.message).toMatch('A record was deleted');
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
    const releaseUploads = holdUploads();
    await sendPhoto();

    await discardUploads(() => true);
    releaseUploads();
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
