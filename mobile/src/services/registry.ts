import type { AppSwitcher } from './appSwitcher';
import type { Biometrics } from './biometrics';
import type { DateTimePicker } from './dateTimePicker';
import type { Notifier } from './notifier';
import type { Passkeys } from './passkeys';
import type { PhotoLibrary } from './photoLibrary';
import type { PhotoStore } from './photoStore';
import type { PushGateway } from './pushGateway';
import type { SecureStore } from './secureStore';

export interface DeviceServices {
  deviceName: string | null;
  secureStore: SecureStore;
  dateTimePicker: DateTimePicker;
  photoLibrary: PhotoLibrary;
  photoStore: PhotoStore;
  passkeys: Passkeys;
  biometrics: Biometrics;
  appSwitcher: AppSwitcher;
  notifier: Notifier;
}

export interface Services extends DeviceServices {
  apiUrl: string;
  pushGateway: PushGateway;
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
