import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';

import type { AppointmentRead } from '@/api/generated/api.schemas';

import type { TimeRange } from './appointmentTimes';
import { type ClinicDate, toClinicDate, toEpochMs } from './clinicTime';
import { listDates } from './dateRanges';

export type OverlapCandidate = TimeRange & Pick<AppointmentRead, 'id' | 'status'>;

/** No-show and cancelled appointments leave their time free. */
export function occupiesTime({ status }: Pick<AppointmentRead, 'status'>): boolean {
  return status === 'scheduled' || status === 'completed';
}

/** Return the other appointments that occupy part of candidate's time. */
export function findOverlaps<Row extends OverlapCandidate>(
  candidate: OverlapCandidate,
  appointments: Row[],
): Row[] {
  if (!occupiesTime(candidate)) {
    return [];
  }
  return appointments.filter(
    (other) =>
      other.id !== candidate.id &&
      occupiesTime(other) &&
      areIntervalsOverlapping(
        { start: candidate.starts_at, end: candidate.ends_at },
        { start: other.starts_at, end: other.ends_at },
      ),
  );
}

/** Return each clinic date that the range covers. ends_at is exclusive. */
export function listCoveredDates(
  { starts_at, ends_at }: TimeRange,
  timeZone: string,
): ClinicDate[] {
  return listDates({
    start_date: toClinicDate(starts_at, timeZone),
    end_date: toClinicDate(toEpochMs(ends_at) - 1, timeZone),
  });
}

export function sortEarliestFirst<Row extends TimeRange>(appointments: Row[]): Row[] {
  return [...appointments].sort(
    (left, right) => toEpochMs(left.starts_at) - toEpochMs(right.starts_at),
  );
}

/**
 * An appointment is upcoming until it ends or is marked as completed or no-show.
 * Each list starts with the one nearest to nowMs.
 */
export function splitUpcomingAndPast<Row extends OverlapCandidate>(
  appointments: Row[],
  nowMs: number,
): { upcoming: Row[]; past: Row[] } {
  function isPast({ status, ends_at }: Row): boolean {
    return status === 'completed' || status === 'no_show' || toEpochMs(ends_at) <= nowMs;
  }

  const sorted = sortEarliestFirst(appointments);
  return { upcoming: sorted.filter((row) => !isPast(row)), past: sorted.filter(isPast).reverse() };
}
