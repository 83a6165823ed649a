import * as Device from 'expo-device';

import { deviceDateTimePicker } from './dateTimePicker';
import type { DeviceServices } from './registry';
import { deviceSecureStore } from './secureStore';

/** Imported by entry points only. Other modules use getServices and import types alone. */
export const deviceServices: DeviceServices = {
  deviceName: Device.modelName,
  secureStore: deviceSecureStore,
  dateTimePicker: deviceDateTimePicker,
};
