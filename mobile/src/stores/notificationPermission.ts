import { create } from 'zustand';

import type { NotificationPermission } from '@/services/notifier';
import { getServices } from '@/services/registry';

import { runSystemPrompt } from './appLock';

/** `permission` is null until the system has answered. */
export const useNotificationPermissionStore = create<{
  permission: NotificationPermission | null;
}>(() => ({ permission: null }));

export function isPermissionGranted(): boolean {
  return useNotificationPermissionStore.getState().permission?.status === 'granted';
}

export async function refreshNotificationPermission(): Promise<void> {
  const permission = await getServices().notifier.getPermission();
  useNotificationPermissionStore.setState({ permission });
}

export async function requestNotificationPermission(): Promise<void> {
  await runSystemPrompt(() => getServices().notifier.requestPermission());
  await refreshNotificationPermission();
}

export async function requestExactAlarms(): Promise<void> {
  await runSystemPrompt(() => getServices().notifier.requestExactAlarms());
  await refreshNotificationPermission();
}
