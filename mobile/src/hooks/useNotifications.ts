import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { updateNotificationPreferences } from '@/api/generated/api';
import type { NotificationPreferencesRead, NotificationRead } from '@/api/generated/api.schemas';
import type { Page } from '@/api/pagination';
import { queryClient } from '@/api/queryClient';
import type { NotificationTarget, NotificationType } from '@/services/notifier';
import { getServices } from '@/services/registry';
import {
  hasUnreadQuery,
  notificationListQuery,
  preferencesQuery,
} from '@/sync/notifications/queries';
import { markListedNotificationsRead, markNotificationRead } from '@/sync/notifications/readMarks';

import { showErrorToast } from './useOnlineWrite';
import { useTruncationOnUnmount } from './usePagedListCache';

const TAB_PATHS = ['/reports', '/calendar'];

export function useHasUnreadNotifications(): boolean {
  return useQuery(hasUnreadQuery).data ?? false;
}

/** Marks the listed notifications as read on unmount, so that they stay marked during the visit. */
export function useNotificationList(): UseInfiniteQueryResult<
  InfiniteData<Page<NotificationRead>>
> {
  useEffect(() => markListedNotificationsRead, []);
  useTruncationOnUnmount(notificationListQuery.queryKey);
  return useInfiniteQuery(notificationListQuery);
}

export function openNotification({ href, notificationId }: NotificationTarget): void {
  if (notificationId !== undefined) {
    markNotificationRead(notificationId);
  }
  // Navigating to a tab from a stacked screen would stack a second tab bar.
  if (TAB_PATHS.some((path) => href.startsWith(path)) && router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}

/** Open the record of each notification tapped in the system tray. Call once, in the app layout. */
export function useNotificationTaps(): void {
  useEffect(() => getServices().notifier.subscribeToTaps(openNotification), []);
}

export interface PreferenceChange {
  type: NotificationType;
  isEnabled: boolean;
}

function cachePreference({ type, isEnabled }: PreferenceChange): void {
  queryClient.setQueryData(
    preferencesQuery.queryKey,
    (preferences) => preferences && { ...preferences, [type]: isEnabled },
  );
}

/** changePreference applies at once, and is reverted with an error toast if saving fails. */
export function useNotificationPreferences(): {
  query: UseQueryResult<NotificationPreferencesRead>;
  changePreference: (change: PreferenceChange) => void;
} {
  const { mutate } = useMutation({
    mutationKey: preferencesQuery.queryKey,
    // A scope sends rapid changes in order.
    scope: { id: 'notificationPreferences' },
    mutationFn: ({ type, isEnabled }: PreferenceChange) =>
      updateNotificationPreferences({ [type]: isEnabled }),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: preferencesQuery.queryKey });
      cachePreference(change);
    },
    onError(error, { type, isEnabled }) {
      cachePreference({ type, isEnabled: !isEnabled });
      showErrorToast(error);
    },
    onSettled() {
      // A refetch before the last change is stored would undo that change on screen.
      if (queryClient.isMutating({ mutationKey: preferencesQuery.queryKey }) === 1) {
        void queryClient.invalidateQueries({ queryKey: preferencesQuery.queryKey });
      }
    },
  });
  return { query: useQuery(preferencesQuery), changePreference: mutate };
}
