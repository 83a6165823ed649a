import { AppState, type AppStateStatus } from 'react-native';

/** Send a change event to the listeners that were added to React Native's AppState mock. */
export function emitAppState(appState: AppStateStatus) {
  const changeCalls = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([event]) => event === 'change');
  new Set(changeCalls.map(([, listener]) => listener)).forEach((listener) => listener(appState));
}

/** Needs fake timers. */
export function simulateTimeInBackground(durationMs: number) {
  emitAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  emitAppState('active');
}
