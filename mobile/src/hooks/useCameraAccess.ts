import { focusManager } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';

import { runSystemPrompt } from '@/stores/appLock';

/** Asks for the camera, and checks again when the user returns from Settings. Null while asking. */
export function useCameraAccess(): boolean | null {
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    function storePermission({ granted }: { granted: boolean }): void {
      setIsGranted(granted);
    }
    void runSystemPrompt(Camera.requestCameraPermissionsAsync).then(storePermission);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) {
        void Camera.getCameraPermissionsAsync().then(storePermission);
      }
    });
  }, []);

  return isGranted;
}
