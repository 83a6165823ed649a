import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useOverlay } from '@/hooks/useMutationQueue';
import { useHasUnreadNotifications } from '@/hooks/useNotifications';
import {
  requestNotificationPermission,
  useNotificationPermissionStore,
} from '@/stores/notificationPermission';
import { upcomingAppointmentsQuery } from '@/sync/notifications/queries';
import { notificationState, updateNotificationState } from '@/sync/notifications/state';

import { PermissionCard } from './PermissionCard';

function dismissPrompt(): Promise<void> {
  return updateNotificationState({ isPromptDismissed: true });
}

async function acceptPrompt(): Promise<void> {
  await requestNotificationPermission();
  // Android allows a second request after a refusal, but the member has answered.
  await dismissPrompt();
}

/** Asks for the permission once, as soon as there is something to be notified of. */
export function NotificationPrompt(): ReactNode {
  const status = useNotificationPermissionStore(({ permission }) => permission?.status);
  const isDismissed = useStore(notificationState, (state) => state.isPromptDismissed);
  const hasUnread = useHasUnreadNotifications();
  const appointments = useOverlay('appointment', useQuery(upcomingAppointmentsQuery).data);
  const hasReason = hasUnread || appointments.length > 0;
  if (status !== 'requestable' || isDismissed || !hasReason) {
    return null;
  }
  return <PermissionCard variant="permission" onAccept={acceptPrompt} onDismiss={dismissPrompt} />;
}
