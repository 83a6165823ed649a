import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ConflictSheet } from '@/components/sync/ConflictSheet';
import { useNotificationTaps } from '@/hooks/useNotifications';

export const unstable_settings = { anchor: '(tabs)' };

function isFormRoute(routeName: string): boolean {
  return routeName.endsWith('/new') || routeName.endsWith('/edit');
}

export default function AppLayout(): ReactNode {
  useNotificationTaps();
  // Forms slide up but are not native modals, which would cover the sheets and the toast.
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: isFormRoute(route.name) ? 'slide_from_bottom' : 'default',
          animationDuration: 250,
        })}
      />
      <ConflictSheet />
    </>
  );
}
