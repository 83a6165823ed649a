import { type ErrorBoundaryProps, Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { FatalError } from '@/components/common/FatalError';
import { useAppStartup } from '@/hooks/useAppStartup';
import { AppProviders } from '@/providers/AppProviders';
import { useSessionStore } from '@/stores/session';

function RootNavigator(): ReactNode {
  const { isSuccess, isError, mutate: retryStartup } = useAppStartup();
  const isSignedIn = useSessionStore((state) => state.isSignedIn);

  // The splash screen stays until the stored theme is known, so the theme never flashes.
  useEffect(() => {
    if (isSuccess || isError) {
      SplashScreen.hide();
    }
  }, [isSuccess, isError]);

  if (!isSuccess) {
    return isError && <FatalError onRetry={retryStartup} />;
  }
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn} redirectTo="(auth)">
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn} redirectTo="(app)">
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppProviders>
      <FatalError onRetry={retry} />
    </AppProviders>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
