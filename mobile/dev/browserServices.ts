import type { DeviceServices } from '@/services/registry';

import { browserDateTimePicker } from './browserDateTimePicker';
import { browserNotifier } from './browserNotifier';
import { browserPhotoStore } from './browserPhotoStore';
import { browserSecureStore } from './browserSecureStore';
import { browserAppSwitcher, browserBiometrics, browserPasskeys } from './browserSecurity';
import './preview.css';

export const browserServices: DeviceServices = {
  deviceName: 'Browser preview',
  secureStore: browserSecureStore,
  dateTimePicker: browserDateTimePicker,
  photoStore: browserPhotoStore,
  passkeys: browserPasskeys,
  biometrics: browserBiometrics,
  appSwitcher: browserAppSwitcher,
  notifier: browserNotifier,
};
