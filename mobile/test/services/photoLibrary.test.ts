import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { devicePhotoLibrary } from '@/services/photoLibrary';

jest.mock('expo-image-picker');

it.each([
  ['ios', false],
  ['android', true],
] as const)('without the library permission, access on %s is %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const permission = { granted: false } as ImagePicker.PermissionResponse;
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue(permission);

  expect(await devicePhotoLibrary.requestAccess()).toBe(expected);
});
