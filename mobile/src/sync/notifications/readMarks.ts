import { MutationObserver } from '@tanstack/react-query';

import { markNotificationsRead } from '@/api/generated/api';
import type { NotificationRange, NotificationRead } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/queryClient';

import { invalidateRoot } from '../invalidation';
import { hasUnreadQuery, notificationListQuery } from './queries';

function markCachedRangeRead(range: Required<NotificationRange>): void {
  function markRead(notification: NotificationRead): NotificationRead {
    const isInRange = range.first_id <= notification.id && notification.id <= range.last_id;
    return isInRange ? { ...notification, read_at: new Date().toISOString() } : notification;
  }
  queryClient.setQueryData(
    notificationListQuery.queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(markRead) })),
      },
  );
}

/** Applies to the cache at once. Offline, the request waits for a connection. */
function markRangeRead(range: Required<NotificationRange>): void {
  markCachedRangeRead(range);
  new MutationObserver(queryClient, {
    networkMode: 'online',
    mutationFn: () => markNotificationsRead(range),
    onSettled: () => void invalidateRoot('notifications'),
  })
    .mutate()
    // After a failure, the refetch shows the notifications as unread again.
    .catch(() => undefined);
}

export function markNotificationRead(notificationId: number): void {
  markRangeRead({ first_id: notificationId, last_id: notificationId });
}

/** Mark everything up to the newest notification that the list has loaded. */
export function markListedNotificationsRead(): void {
  const newest = queryClient.getQueryData(notificationListQuery.queryKey)?.pages[0].items[0];
  if (newest && (!newest.read_at || queryClient.getQueryData(hasUnreadQuery.queryKey))) {
    queryClient.setQueryData(hasUnreadQuery.queryKey, false);
    markRangeRead({ first_id: 0, last_id: newest.id });
  }
}
