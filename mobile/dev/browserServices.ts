import type { DeviceServices } from '@/services/registry';

import { browserDateTimePicker } from './browserDateTimePicker';
import { browserNotifier } from './browserNotifier';
import { browserPhotoLibrary } from './browserPhotoLibrary';
import { browserPhotoStore } from './browserPhotoStore';
import { browserSecureStore } from './browserSecureStore';
import { browserAppSwitcher, browserBiometrics, browserPasskeys } from './browserSecurity';
import './preview.css';

export const browserServices: DeviceServices = {
  deviceName: 'Browser preview',
  secureStore: browserSecureStore,
  dateTimePicker: browserDateTimePicker,
  photoLibrary: browserPhotoLibrary,
  photoStore: browserPhotoStore,
  passkeys: browserPasskeys,
  biometrics: browserBiometrics,
  appSwitcher: browserAppSwitcher,
  notifier: browserNotifier,
};
