import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import {
  addDays,
  type ClinicDate,
  formatMinuteOfDay,
  type Instant,
  MINUTE_MS,
  toClinicDate,
  toWallTime,
} from '@/utils/clinicTime';

import { useMe } from './useMe';

const CLOCK_POLL_MS = 5_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_MS);
  const unsubscribe = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The start of the current minute, in epoch milliseconds. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  );
}

export interface ClinicTime {
  timeZone: string;
  today: ClinicDate;
  /** "14:20" */
  formatTime: (instant: Instant) => string;
  /** "4 Jan", with the year unless it is the current one. */
  formatShortDate: (instant: Instant) => string;
  /** "14:20" for today, otherwise "4 Jan, 14:20". */
  formatTimestamp: (instant: Instant) => string;
  /** "Today", "Yesterday", "Tomorrow" or "Friday, 22 January". */
  formatDayHeading: (date: ClinicDate) => string;
}

export function useClinicTime(): ClinicTime {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const timeZone = useMe().clinic.time_zone;
  const today = useSyncExternalStore(subscribeToClock, () => toClinicDate(Date.now(), timeZone));

  function isCurrentYear(date: ClinicDate): boolean {
    return date.slice(0, 4) === today.slice(0, 4);
  }

  function formatTime(instant: Instant): string {
    return formatMinuteOfDay(toWallTime(instant, timeZone).minuteOfDay);
  }

  function formatShortDate(instant: Instant): string {
    const date = toClinicDate(instant, timeZone);
    return formatDate(date, isCurrentYear(date) ? 'dayMonth' : 'dayMonthYear');
  }

  function formatTimestamp(instant: Instant): string {
    const isToday = toClinicDate(instant, timeZone) === today;
    return isToday ? formatTime(instant) : `${formatShortDate(instant)}, ${formatTime(instant)}`;
  }

  function formatDayHeading(date: ClinicDate): string {
    const relativeDays = {
      [addDays(today, -1)]: t('common.yesterday'),
      [today]: t('common.today'),
      [addDays(today, 1)]: t('common.tomorrow'),
    };
    return (
      relativeDays[date] ??
      formatDate(date, isCurrentYear(date) ? 'weekdayDayMonth' : 'weekdayDayMonthYear')
    );
  }

  return { timeZone, today, formatTime, formatShortDate, formatTimestamp, formatDayHeading };
}
