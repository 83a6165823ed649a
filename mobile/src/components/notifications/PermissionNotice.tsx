import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';

import {
  requestExactAlarms,
  requestNotificationPermission,
  useNotificationPermissionStore,
} from '@/stores/notificationPermission';

import { PermissionCard } from './PermissionCard';

export interface PermissionNoticeProps {
  areRemindersEnabled: boolean;
}

/** Names the system permission that keeps the member's preferences from taking effect, if any. */
export function PermissionNotice({ areRemindersEnabled }: PermissionNoticeProps): ReactNode {
  const permission = useNotificationPermissionStore((state) => state.permission);
  if (permission?.status === 'requestable') {
    return <PermissionCard variant="permission" onAccept={requestNotificationPermission} />;
  }
  if (permission?.status === 'denied') {
    return <PermissionCard variant="denied" onAccept={Linking.openSettings} />;
  }
  if (permission?.allowsExactAlarms === false && areRemindersEnabled) {
    return <PermissionCard variant="exactAlarms" onAccept={requestExactAlarms} />;
  }
  return null;
}
