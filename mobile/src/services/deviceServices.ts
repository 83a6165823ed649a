import * as Device from 'expo-device';

import { deviceAppSwitcher } from './appSwitcher';
import { deviceBiometrics } from './biometrics';
import { deviceDateTimePicker } from './dateTimePicker';
import { deviceNotifier } from './notifier';
import { devicePasskeys } from './passkeys';
import { devicePhotoLibrary } from './photoLibrary';
import { devicePhotoStore } from './photoStore';
import type { DeviceServices } from './registry';
import { deviceSecureStore } from './secureStore';

/** Imported by entry points only. Other modules use getServices and import types alone. */
export const deviceServices: DeviceServices = {
  deviceName: Device.modelName,
  secureStore: deviceSecureStore,
  dateTimePicker: deviceDateTimePicker,
  photoLibrary: devicePhotoLibrary,
  photoStore: devicePhotoStore,
  passkeys: devicePasskeys,
  biometrics: deviceBiometrics,
  appSwitcher: deviceAppSwitcher,
  notifier: deviceNotifier,
};
