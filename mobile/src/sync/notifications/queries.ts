import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import {
  getNotificationPreferences,
  listAppointments,
  listNotifications,
} from '@/api/generated/api';
import type { AppointmentRead } from '@/api/generated/api.schemas';
import { getCurrentMe } from '@/stores/session';
import { toClinicDate } from '@/utils/clinicTime';

import { fetchSnapshot, type Snapshot } from '../snapshot';

// Leaves room for today's past and for cancelled appointments beside those that get a reminder.
const UPCOMING_APPOINTMENT_COUNT = 120;

export const notificationListQuery = infiniteQueryOptions({
  queryKey: ['notifications', 'pages'],
  queryFn: ({ pageParam }) => listNotifications({ cursor: pageParam }),
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.next_cursor,
});

export const hasUnreadQuery = queryOptions({
  queryKey: ['notifications', 'hasUnread'],
  queryFn: async () => (await listNotifications({ unread: true, limit: 1 })).items.length > 0,
});

export const preferencesQuery = queryOptions({
  queryKey: ['notificationPreferences'],
  queryFn: () => getNotificationPreferences(),
});

export function fetchUpcomingAppointments(): Promise<Snapshot<AppointmentRead[]>> {
  const today = toClinicDate(Date.now(), getCurrentMe().clinic.time_zone);
  const params = { start_date: today, limit: UPCOMING_APPOINTMENT_COUNT };
  return fetchSnapshot(async () => (await listAppointments(params)).items);
}

export const upcomingAppointmentsQuery = queryOptions({
  queryKey: ['appointments', 'list', 'upcoming'],
  queryFn: fetchUpcomingAppointments,
});
