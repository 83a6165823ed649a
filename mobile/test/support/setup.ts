import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import 'react-native-gesture-handler/jestSetup';

import { httpClient } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { setServices } from '@/services/registry';
import { useSessionStore } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';

import { stopApp } from './session';
import { server } from '../fakes/server';
import { createFakeServices } from '../fakes/services';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('../fakes/swipeable'),
);
jest.mock('expo-crypto', () => jest.requireActual('../fakes/expoCrypto'));
jest.mock('socket.io-client', () => jest.requireActual('../fakes/socket'));

/** A fake timer that a new fake clock drops would leave its query root marked as refetching. */
async function flushFakeTimers() {
  const areTimersFake = 'clock' in setTimeout;
  if (areTimersFake) {
    await jest.advanceTimersByTimeAsync(1_000);
  }
}

beforeEach(async () => {
  await stopApp();
  await flushFakeTimers();
  await AsyncStorage.clear();
  setServices(createFakeServices());
  server.reset();
  httpClient.defaults.adapter = server.handleRequest;
  onlineManager.setOnline(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  useSettingsStore.setState({ locale: 'en', theme: 'system' });
});

afterAll(async () => {
  await stopApp();
  queryClient.clear();
});
