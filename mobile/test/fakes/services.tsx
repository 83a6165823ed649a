import { TextInput } from 'react-native';

import type { DateTimeInputProps } from '@/services/dateTimePicker';
import type { Services } from '@/services/registry';

import { FakeNotifier, FakePushGateway } from './notifications';
import { createFakePhotoStore } from './photoStore';
import { createFakeSecurityServices } from './security';

/** Accepts a wall-clock time as text, such as "2027-01-22T10:00". */
function FakeDateTimeInput({ onChange }: DateTimeInputProps) {
  return (
    <TextInput testID="date-time-input" onChangeText={(text) => onChange(new Date(`${text}Z`))} />
  );
}

export function createFakeServices(): Services {
  const secureValues = new Map<string, string>();
  return {
    ...createFakeSecurityServices(),
    apiUrl: 'https://vezne.example',
    deviceName: 'Test phone',
    secureStore: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => void secureValues.set(key, value),
      removeItem: async (key) => void secureValues.delete(key),
    },
    notifier: new FakeNotifier(),
    pushGateway: new FakePushGateway(),
    photoLibrary: { requestAccess: async () => true, pickImages: async () => [] },
    photoStore: createFakePhotoStore(),
    dateTimePicker: { presentation: 'inline', Input: FakeDateTimeInput },
  };
}
