import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ConflictSheet } from '@/components/sync/ConflictSheet';
import { isFormRoute } from '@/components/ui/navigation';
import { useOpenChargesSubscription } from '@/hooks/useCharges';
import { useMe } from '@/hooks/useMe';
import { useNotificationTaps } from '@/hooks/useNotifications';

export const unstable_settings = { anchor: '(tabs)' };

const ADMIN_ROUTE_NAMES = [
  'shortcuts/index',
  'shortcuts/new',
  'shortcuts/[id]/edit',
  'recurring-rules/index',
  'recurring-rules/new',
  'recurring-rules/[id]/edit',
  'staff/new',
  'staff/[id]',
  'security/delete-clinic',
];

export default function AppLayout(): ReactNode {
  const { isAdmin } = useMe();
  useNotificationTaps();
  // Quick Entry offers a patient's charges at once, offline too.
  useOpenChargesSubscription();
  // Forms slide up but are not native modals, which would cover the sheets and the toast.
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: isFormRoute(route.name) ? 'slide_from_bottom' : 'default',
          animationDuration: 250,
        })}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={isAdmin}>
          {ADMIN_ROUTE_NAMES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
      </Stack>
      <ConflictSheet />
    </>
  );
}
