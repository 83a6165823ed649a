import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getAppointment } from '@/api/generated/api';
import type { AppointmentRead } from '@/api/generated/api.schemas';
import { excludeDeleting } from '@/sync/overlay';
import {
  type Appointment,
  type AppointmentsByDate,
  buildMonthQuery,
  fetchAppointments,
  groupByDate,
  mergeAppointmentLists,
} from '@/sync/schedule';
import { findOverlaps, listCoveredDates, type OverlapCandidate } from '@/utils/appointments';
import { type ClinicDate, toClinicDate } from '@/utils/clinicTime';
import { addPeriods, type DateRange, getPeriodRange } from '@/utils/periods';

import { useMe } from './useMe';
import { useEntityMutations, useOverlay } from './useMutationQueue';
import { type RecordResult, useRecord } from './useRecord';

interface MonthSchedule {
  range: DateRange;
  appointmentsByDate: AppointmentsByDate;
  query: UseQueryResult;
}

function useMonthSchedule(date: ClinicDate): MonthSchedule {
  const timeZone = useMe().clinic.time_zone;
  const mutations = useEntityMutations('appointment');
  const query = useQuery(buildMonthQuery(date));
  const appointmentsByDate = useMemo(
    () => groupByDate(query.data, mutations, timeZone),
    [query.data, mutations, timeZone],
  );
  return { range: getPeriodRange(date, 'month'), appointmentsByDate, query };
}

export interface Schedule {
  /** Earliest first, with the queue laid over them. */
  getAppointments: (date: ClinicDate) => Appointment[];
  /** Return a query that one of dates needs and that has no data. */
  findUnloadedQuery: (dates: ClinicDate[]) => UseQueryResult | undefined;
}

/** The appointments in the month of centerDate and in the months before and after it. */
export function useSchedule(centerDate: ClinicDate): Schedule {
  const months = [
    useMonthSchedule(centerDate),
    useMonthSchedule(addPeriods(centerDate, 'month', 1)),
    useMonthSchedule(addPeriods(centerDate, 'month', -1)),
  ];

  function findMonth(date: ClinicDate): MonthSchedule | undefined {
    return months.find(({ range }) => range.start_date <= date && date <= range.end_date);
  }

  return {
    getAppointments: (date) => findMonth(date)?.appointmentsByDate[date] ?? [],
    findUnloadedQuery: (dates) => dates.map(findMonth).find((month) => !month?.query.data)?.query,
  };
}

export interface OverlapResult {
  overlaps: Appointment[];
  /** Whether a month that candidate covers is not cached and cannot be fetched. */
  isIncomplete: boolean;
}

export function useOverlaps(candidate: OverlapCandidate): OverlapResult {
  const timeZone = useMe().clinic.time_zone;
  const schedule = useSchedule(toClinicDate(candidate.starts_at, timeZone));
  const dates = listCoveredDates(candidate, timeZone);
  const unloadedQuery = schedule.findUnloadedQuery(dates);
  return {
    overlaps: findOverlaps(candidate, mergeAppointmentLists(dates.map(schedule.getAppointments))),
    isIncomplete: unloadedQuery !== undefined && !unloadedQuery.isFetching,
  };
}

export function useAppointment(appointmentId: string): RecordResult<AppointmentRead> {
  return useRecord('appointment', appointmentId, getAppointment);
}

export function usePatientAppointments(patientId: string): {
  appointments: Appointment[];
  query: UseQueryResult;
} {
  const query = useQuery({
    queryKey: ['appointments', 'list', 'patient', patientId],
    queryFn: () => fetchAppointments({ patient_id: patientId }),
  });
  const appointments = excludeDeleting(useOverlay('appointment', query.data)).filter(
    (appointment) => appointment.patient_id === patientId,
  );
  return { appointments, query };
}
