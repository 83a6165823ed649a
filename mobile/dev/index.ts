/* eslint-disable @typescript-eslint/no-require-imports -- Native modules throw when a browser evaluates them. */
import { registerApp } from '@/registerApp';
import type { DeviceServices } from '@/services/registry';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { devPushGateway } from './devPushGateway';

const DEV_SERVER_PORT = 8000;
const isBrowser = Platform.OS === 'web';

/** The dev server runs on the host that serves the bundle, so a phone on the network reaches it. */
function getApiUrl(): string {
  const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  const testServerUrl = isBrowser ? localStorage.getItem('dev.apiUrl') : null;
  return testServerUrl ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${DEV_SERVER_PORT}`;
}

const deviceServices: DeviceServices = isBrowser
  ? require('./browserServices').browserServices
  : require('@/services/deviceServices').deviceServices;

registerApp({ ...deviceServices, apiUrl: getApiUrl(), pushGateway: devPushGateway });
if (!isBrowser) {
  require('@/sync/notifications/backgroundTask').registerNotificationTask();
}
