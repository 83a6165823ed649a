import type { DeviceServices } from '@/services/registry';

import { browserDateTimePicker } from './browserDateTimePicker';
import { browserSecureStore } from './browserSecureStore';
import './preview.css';

export const browserServices: DeviceServices = {
  deviceName: 'Browser preview',
  secureStore: browserSecureStore,
  dateTimePicker: browserDateTimePicker,
};
