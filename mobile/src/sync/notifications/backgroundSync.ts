import { monitorConnectivity } from '@/api/connectivity';
import { getNotificationPreferences } from '@/api/generated/api';
import { queryClient } from '@/api/queryClient';
import { useSessionStore } from '@/stores/session';

import { restoreSession } from '../sessionLifecycle';
import { waitForNotifierTasks } from './notifierQueue';
import { fetchUpcomingAppointments, preferencesQuery, upcomingAppointmentsQuery } from './queries';
import { receiveNewNotifications } from './socketPushGateway';

/** Show missed notifications and reschedule the local reminders, with or without a running app. */
export async function syncNotificationsInBackground(): Promise<void> {
  // A headless launch skips the app's startup. Unconfigured, NetInfo would probe a third party.
  monitorConnectivity();
  // An app that starts meanwhile shares this one restore.
  await restoreSession();
  if (!useSessionStore.getState().isSignedIn) {
    return;
  }
  await receiveNewNotifications();
  // Not through refetchQueries, which pauses while offline and would never resolve.
  queryClient.setQueryData(preferencesQuery.queryKey, await getNotificationPreferences());
  queryClient.setQueryData(upcomingAppointmentsQuery.queryKey, await fetchUpcomingAppointments());
  await waitForNotifierTasks();
}
