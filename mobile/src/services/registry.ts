import type { DateTimePicker } from './dateTimePicker';
import type { SecureStore } from './secureStore';

export interface DeviceServices {
  deviceName: string | null;
  secureStore: SecureStore;
  dateTimePicker: DateTimePicker;
}

export interface Services extends DeviceServices {
  apiUrl: string;
}

let registeredServices: Services | null = null;

export function setServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) {
    throw new Error('getServices was called before registerApp.');
  }
  return registeredServices;
}
