import { randomUUID } from 'expo-crypto';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export interface AppSwitcher {
  /** Hide the window's content in the app switcher. Android needs a running activity for it. */
  hidePreview(): Promise<void>;
}

export const deviceAppSwitcher: AppSwitcher = {
  // On Android this sets FLAG_SECURE, which also blocks screenshots. The library ignores a
  // repeated key, but a recreated activity has a new window that needs the flag again.
  hidePreview: () =>
    Platform.OS === 'android'
      ? ScreenCapture.preventScreenCaptureAsync(randomUUID())
      : ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
};
