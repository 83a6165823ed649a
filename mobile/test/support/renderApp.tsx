import { renderRouter, screen } from 'expo-router/testing-library';

import { startTestSession } from './session';

/** Friday, 22 January 2027, 14:32 in Istanbul. */
export const TEST_TIME = '2027-01-22T11:32:00Z';

/** Render the whole app at path, against the in-memory server, on fake timers. */
export async function renderApp(path = '/', { isSignedIn = true } = {}) {
  jest.useFakeTimers({ now: new Date(TEST_TIME) });
  if (isSignedIn) {
    await startTestSession();
  }
  await renderRouter('./src/app', { initialUrl: path });
  await screen.findAllByRole('button');
}
