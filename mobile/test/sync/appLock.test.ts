import { runSystemPrompt, unlockApp, useAppLockStore } from '@/stores/appLock';
import { useSessionStore } from '@/stores/session';
import { saveLockTimeout } from '@/sync/appLock';
import { restoreSession, signOut } from '@/sync/sessionLifecycle';

import { server } from '../fakes/server';
import { emitAppState, simulateTimeInBackground } from '../support/appState';
import { restartApp, startTestSession, stopApp } from '../support/session';

function getLockStatus() {
  return useAppLockStore.getState().status;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await startTestSession();
});

it.each([
  { timeoutMinutes: null, durationMs: 3_600_000, expected: 'unlocked' },
  { timeoutMinutes: 0, durationMs: 0, expected: 'locked' },
  { timeoutMinutes: 1, durationMs: 59_999, expected: 'unlocked' },
  { timeoutMinutes: 1, durationMs: 60_000, expected: 'locked' },
  { timeoutMinutes: 15, durationMs: -1_000, expected: 'locked' },
])(
  'is $expected after $durationMs ms in the background with timeoutMinutes $timeoutMinutes',
  async ({ timeoutMinutes, durationMs, expected }) => {
    await saveLockTimeout(timeoutMinutes);

    simulateTimeInBackground(durationMs);

    expect(getLockStatus()).toBe(expected);
  },
);

it.each([
  { durationMs: 30_000, expected: 'unlocked' },
  { durationMs: 180_000, expected: 'locked' },
])('is $expected after $durationMs ms in a system picker', async ({ durationMs, expected }) => {
  await saveLockTimeout(0);

  await runSystemPrompt(async () => simulateTimeInBackground(durationMs));

  expect(getLockStatus()).toBe(expected);
});

it('covers the content before the app returns to the foreground', async () => {
  await saveLockTimeout(5);

  emitAppState('background');

  expect(getLockStatus()).toBe('covered');
});

it('ignores the inactive state of an iOS prompt', async () => {
  await saveLockTimeout(0);

  emitAppState('inactive');
  emitAppState('active');

  expect(getLockStatus()).toBe('unlocked');
});

it("stays unlocked on return from Android's passcode activity", async () => {
  await saveLockTimeout(0);
  await restartApp();

  emitAppState('background');
  unlockApp();
  emitAppState('active');

  expect(getLockStatus()).toBe('unlocked');
});

it('locks a restored session before isSignedIn becomes true', async () => {
  await saveLockTimeout(15);
  await stopApp();
  const signedInStatuses = new Set<string>();
  const unsubscribe = useSessionStore.subscribe(
    ({ isSignedIn }) => isSignedIn && signedInStatuses.add(getLockStatus()),
  );

  await restoreSession();

  unsubscribe();
  expect([...signedInStatuses]).toEqual(['locked']);
});

it('keeps the timeout and starts unlocked after a new sign-in', async () => {
  await saveLockTimeout(5);
  await signOut();

  await startTestSession();

  expect(useAppLockStore.getState()).toMatchObject({ status: 'unlocked', timeoutMinutes: 5 });
});

it('is off for another member on the same phone', async () => {
  await saveLockTimeout(5);
  await signOut();
  server.me.member.id = 'member-elif';

  await startTestSession();

  expect(useAppLockStore.getState().timeoutMinutes).toBeNull();
});
