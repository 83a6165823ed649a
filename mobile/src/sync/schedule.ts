/** Appointments are cached by month. All calendar views and the overlap check read that cache. */
import {
  focusManager,
  onlineManager,
  QueriesObserver,
  type QueryObserverOptions,
} from '@tanstack/react-query';

import { listAppointments } from '@/api/generated/api';
import type { AppointmentRead, ListAppointmentsParams } from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';
import { queryClient } from '@/api/queryClient';
import { selectMe, useSessionStore } from '@/stores/session';
import { listCoveredDates, sortEarliestFirst } from '@/utils/appointments';
import { type ClinicDate, toClinicDate } from '@/utils/clinicTime';
import { addPeriods, getPeriodRange } from '@/utils/periods';

import { filterByEntity, type MutationOf } from './mutation';
import { mutationQueue } from './mutationQueue';
import { applyOverlay, excludeDeleting, type Overlaid } from './overlay';
import { fetchSnapshot, type Snapshot } from './snapshot';

const REFRESH_TIMEOUT_MS = 1_500;

export type Appointment = Overlaid<AppointmentRead>;
export type AppointmentSnapshot = Snapshot<AppointmentRead[]>;
/** The appointments that cover each date, earliest first. */
export type AppointmentsByDate = Partial<Record<ClinicDate, Appointment[]>>;

export function fetchAppointments(filters: ListAppointmentsParams): Promise<AppointmentSnapshot> {
  return fetchSnapshot(() => fetchAllPages((page) => listAppointments({ ...filters, ...page })));
}

/** Return the query of the month that contains date. */
export function buildMonthQuery(date: ClinicDate): QueryObserverOptions<AppointmentSnapshot> {
  const range = getPeriodRange(date, 'month');
  return {
    queryKey: ['appointments', 'list', 'month', range.start_date],
    queryFn: () => fetchAppointments(range),
  };
}

/** Lay mutations over one month's snapshot. The result is complete only for that month's dates. */
export function groupByDate(
  snapshot: AppointmentSnapshot | undefined,
  mutations: MutationOf<'appointment'>[],
  timeZone: string,
): AppointmentsByDate {
  const rows = applyOverlay(snapshot?.value ?? [], snapshot?.requestedAt ?? 0, mutations);
  const groups: AppointmentsByDate = {};
  for (const appointment of sortEarliestFirst(excludeDeleting(rows))) {
    for (const date of listCoveredDates(appointment, timeZone)) {
      (groups[date] ??= []).push(appointment);
    }
  }
  return groups;
}

/** Concatenate the lists of several dates. An appointment that crosses midnight is kept once. */
export function mergeAppointmentLists(lists: Appointment[][]): Appointment[] {
  return [...new Map(lists.flat().map((appointment) => [appointment.id, appointment])).values()];
}

/** Live events invalidate a month that has changed, so its age alone causes no request. */
function refreshMonth(date: ClinicDate): Promise<AppointmentSnapshot> {
  return queryClient.query({ ...buildMonthQuery(date), staleTime: Infinity });
}

/** Return the appointments on dates. Offline, or after REFRESH_TIMEOUT_MS, the cache is used. */
export async function loadAppointments(
  dates: ClinicDate[],
  timeZone: string,
): Promise<Appointment[]> {
  if (onlineManager.isOnline()) {
    await Promise.race([
      Promise.allSettled(dates.map(refreshMonth)),
      new Promise((resolve) => setTimeout(resolve, REFRESH_TIMEOUT_MS)),
    ]);
  }
  const mutations = filterByEntity(mutationQueue.items, 'appointment');
  return mergeAppointmentLists(
    dates.map((date) => {
      const { queryKey } = buildMonthQuery(date);
      const snapshot = queryClient.getQueryData<AppointmentSnapshot>(queryKey);
      return groupByDate(snapshot, mutations, timeZone)[date] ?? [];
    }),
  );
}

function subscribeToUpcomingMonths(): () => void {
  const today = toClinicDate(Date.now(), selectMe(useSessionStore.getState()).clinic.time_zone);
  const queries = [today, addPeriods(today, 'month', 1)].map(buildMonthQuery);
  return new QueriesObserver(queryClient, queries).subscribe(() => undefined);
}

/**
 * Keep this month and the next in the cache, so that they are available offline even if the
 * calendar was never opened. Returns a function that stops the updates.
 */
export function startScheduleSync(): () => void {
  let unsubscribeFromMonths = subscribeToUpcomingMonths();
  // The month may have changed while the app was in the background.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) {
      unsubscribeFromMonths();
      unsubscribeFromMonths = subscribeToUpcomingMonths();
    }
  });
  return () => {
    unsubscribeFromFocus();
    unsubscribeFromMonths();
  };
}
