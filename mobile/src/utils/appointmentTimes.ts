/** The rules for choosing an appointment's start and end. Durations are elapsed time. */
import type { AppointmentRead } from '@/api/generated/api.schemas';

import {
  addDays,
  type ClinicDate,
  EARLIEST_DATE,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toClinicDate,
  toEpochMs,
  toInstant,
  toWallTime,
  type WallTime,
} from './clinicTime';

export type TimeRange = Pick<AppointmentRead, 'starts_at' | 'ends_at'>;
export type TimeRangeError = 'outOfRange' | 'endNotAfterStart' | 'tooLong';

export const SLOT_MINUTES = 30;
export const WORKDAY_START_MINUTE = 9 * 60;
// The server accepts no later instant.
const LATEST_INSTANT = '2199-12-31T00:00:00Z';

export function getDurationMinutes({ starts_at, ends_at }: TimeRange): number {
  return (toEpochMs(ends_at) - toEpochMs(starts_at)) / MINUTE_MS;
}

export function buildTimeRange(startsAt: string, durationMinutes: number): TimeRange {
  const endMs = toEpochMs(startsAt) + durationMinutes * MINUTE_MS;
  return { starts_at: startsAt, ends_at: new Date(endMs).toISOString() };
}

export function isSameTimeRange(left: TimeRange, right: TimeRange): boolean {
  return (
    toEpochMs(left.starts_at) === toEpochMs(right.starts_at) &&
    toEpochMs(left.ends_at) === toEpochMs(right.ends_at)
  );
}

export function findTimeRangeError(range: TimeRange): TimeRangeError | null {
  const durationMinutes = getDurationMinutes(range);
  if (durationMinutes <= 0) {
    return 'endNotAfterStart';
  }
  if (durationMinutes > MINUTES_PER_DAY) {
    return 'tooLong';
  }
  const isInRange =
    toEpochMs(range.starts_at) >= toEpochMs(EARLIEST_DATE) &&
    toEpochMs(range.ends_at) <= toEpochMs(LATEST_INSTANT);
  return isInRange ? null : 'outOfRange';
}

/** The end follows the start, unless the user set it first and it is not after the old start. */
export function moveStart(range: TimeRange, start: WallTime, timeZone: string): TimeRange {
  const startsAt = toInstant(start, timeZone);
  const durationMinutes = getDurationMinutes(range);
  if (durationMinutes > 0) {
    return buildTimeRange(startsAt, durationMinutes);
  }
  const { minuteOfDay } = toWallTime(range.ends_at, timeZone);
  return { starts_at: startsAt, ends_at: toInstant({ date: start.date, minuteOfDay }, timeZone) };
}

export function endsOnLaterDate({ starts_at, ends_at }: TimeRange, timeZone: string): boolean {
  return toClinicDate(ends_at, timeZone) > toClinicDate(starts_at, timeZone);
}

/** isNextDay applies only if minuteOfDay is not after the start, given the 24-hour limit. */
export function moveEnd(
  { starts_at }: TimeRange,
  { minuteOfDay, isNextDay }: { minuteOfDay: number; isNextDay: boolean },
  timeZone: string,
): TimeRange {
  const start = toWallTime(starts_at, timeZone);
  const date = isNextDay && minuteOfDay <= start.minuteOfDay ? addDays(start.date, 1) : start.date;
  return { starts_at, ends_at: toInstant({ date, minuteOfDay }, timeZone) };
}

/** Return today's next slot, or the start of the workday on any other date. */
export function suggestStart(date: ClinicDate, now: WallTime): WallTime {
  if (date !== now.date) {
    return { date, minuteOfDay: WORKDAY_START_MINUTE };
  }
  const nextSlotMinute = Math.ceil(now.minuteOfDay / SLOT_MINUTES) * SLOT_MINUTES;
  return { date, minuteOfDay: Math.min(nextSlotMinute, MINUTES_PER_DAY - SLOT_MINUTES) };
}
