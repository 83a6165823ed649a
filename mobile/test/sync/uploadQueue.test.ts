import { queryClient } from '@/api/queryClient';
import { resolveConfirmation, useConfirmationStore } from '@/stores/confirmation';
import { enqueueCreate } from '@/sync/mutationQueue';
import { enqueuePhotos, retryUpload, uploadQueue } from '@/sync/uploadQueue';

import { buildError, server } from '../fakes/server';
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
  listServerPhotoIds,
  sendPhoto,
  sendTransactionWithPhoto,
  TRANSACTION,
} from '../support/uploads';

async function retryFirstUpload() {
  await retryUpload(uploadQueue.items[0]);
  await advancePastRetries();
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

  it("does not send a photo while its owner's create is unsent", async () => {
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
    blockUploads();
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
    ['not_found', 1, buildError(404, 'not_found')],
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
