import AsyncStorage from '@react-native-async-storage/async-storage';

import { listShortcuts } from '@/api/generated/api';
import { queryClient } from '@/api/queryClient';
import { getServices } from '@/services/registry';
import { useSessionStore } from '@/stores/session';
import { enqueueCreate, mutationQueue } from '@/sync/mutationQueue';
import { eraseMemberData, signOut } from '@/sync/sessionLifecycle';
import { fetchSnapshot } from '@/sync/snapshot';
import { summarizeStoredQueues } from '@/sync/storedQueues';

import { buildError, server } from '../fakes/server';
import { getFakeSocket } from '../fakes/socket';
import { buildMe, buildTransaction } from '../support/builders';
import { advancePastRetries, goOffline, goOnline, listUnsentMutations } from '../support/queue';
import { restartApp, startTestSession, TEST_TOKENS } from '../support/session';

const NEW_TOKENS = { access_token: 'access-2', refresh_token: 'refresh-2' };
const QUERY_KEY = ['transactions', 'list', 'latest'] as const;

async function cacheRows(
  rows: unknown[],
  queryKey: readonly ['transactions', ...unknown[]] = QUERY_KEY,
) {
  queryClient.setQueryData(queryKey, await fetchSnapshot(async () => rows));
  await jest.advanceTimersByTimeAsync(1_000);
}

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await startTestSession();
});

describe('with an expired access token', () => {
  beforeEach(() => {
    server.setHandler('*', ({ headers }, applyDefault) =>
      headers.Authorization === 'Bearer access-2'
        ? applyDefault()
        : buildError(401, 'unauthorized'),
    );
    server.setHandler('POST /auth/refresh', () => ({ status: 200, data: NEW_TOKENS }));
  });

  it('refreshes once for five requests and the socket', async () => {
    const requests = Array.from({ length: 5 }, () => listShortcuts());
    getFakeSocket().receiveEvent('connect_error', new Error('unauthorized'));

    await Promise.all(requests);

    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
    expect(useSessionStore.getState().isSignedIn).toBe(true);
  });

  it('reconnects the socket with the new token', async () => {
    getFakeSocket().receiveEvent('connect_error', new Error('unauthorized'));
    await advancePastRetries();

    expect(getFakeSocket().sentTokens).toEqual(['access-1', 'access-2']);
  });

  it('keeps the tokens and the queue when the refresh times out', async () => {
    server.setHandler('POST /auth/refresh', () => null);

    await enqueueCreate('transaction', buildTransaction());
    await advancePastRetries();

    expect(useSessionStore.getState().credentials?.tokens).toEqual(TEST_TOKENS);
    expect(listUnsentMutations()).toMatchObject([{ status: 'pending' }]);
  });

  it('signs out, and reports the unsent cash, when the refresh is refused', async () => {
    server.setHandler('POST /auth/refresh', () => buildError(401, 'unauthorized'));

    await enqueueCreate('transaction', buildTransaction({ amount: '250.00' }));
    await advancePastRetries();

    expect(useSessionStore.getState()).toMatchObject({ isSignedIn: false, credentials: null });
    expect(await summarizeStoredQueues()).toMatchObject({
      entryCount: 1,
      totals: [{ currency: 'TRY', income: 25_000 }],
    });
  });
});

describe('with an unsent entry', () => {
  beforeEach(async () => {
    goOffline();
    await enqueueCreate('transaction', buildTransaction({ patient_name: 'Jonas Weber' }));
  });

  it('stores it encrypted', async () => {
    expect(await readStoredText()).toContain('mutations/');
    expect(await readStoredText()).not.toContain('Jonas Weber');
  });

  it("sends it at the same member's next sign-in", async () => {
    await signOut();

    await startTestSession();
    await goOnline();

    expect(server.transactions.rows).toHaveLength(1);
  });

  it('does not send it for another member', async () => {
    await signOut();
    server.me = { ...buildMe(), member: { ...buildMe().member, id: 'member-elif' } };

    await startTestSession();
    await goOnline();

    expect(server.transactions.rows).toEqual([]);
  });

  it('still has it after the encryption key could not be read', async () => {
    const { secureStore } = getServices();
    const { getItem } = secureStore;
    secureStore.getItem = (key) =>
      key.startsWith('encryptionKey') ? Promise.reject(new Error('Keychain locked')) : getItem(key);
    await expect(restartApp()).rejects.toThrow('Keychain locked');

    secureStore.getItem = getItem;
    await restartApp();

    expect(listUnsentMutations()).toHaveLength(1);
  });

  it('erases it with a deleted account', async () => {
    await eraseMemberData(useSessionStore.getState().credentials!.storageId);

    expect(await readStoredText()).not.toContain('member/');
  });
});

describe('the query cache', () => {
  it('is restored two weeks later', async () => {
    await cacheRows(['row']);
    jest.setSystemTime(Date.now() + 14 * 24 * 60 * 60 * 1000);

    await restartApp();

    expect(queryClient.getQueryData(QUERY_KEY)).toMatchObject({ value: ['row'] });
  });

  it('is wiped at sign-out', async () => {
    await cacheRows(['row']);

    await signOut();

    expect(await readStoredText()).not.toContain('cache/');
  });

  it('drops its oldest queries to stay within its size', async () => {
    await cacheRows(['x'.repeat(700_000)], ['transactions', 'older']);
    await cacheRows(['x'.repeat(700_000)], ['transactions', 'newer']);

    await restartApp();

    expect(queryClient.getQueriesData({ queryKey: ['transactions'] }).map(([key]) => key)).toEqual([
      ['transactions', 'newer'],
    ]);
  });

  it('keeps an acknowledged mutation while it has only older data', async () => {
    await cacheRows([]);

    await enqueueCreate('transaction', buildTransaction());
    await advancePastRetries();
    await restartApp();

    expect(mutationQueue.items).toMatchObject([{ status: 'acknowledged' }]);
  });

  it('releases an acknowledged mutation once newer data is saved', async () => {
    await enqueueCreate('transaction', buildTransaction());
    await advancePastRetries();

    await cacheRows([]);

    expect(mutationQueue.items).toEqual([]);
  });
});
