import { create } from 'zustand';

import type { ClinicDate, WallTime } from '@/utils/clinicTime';
import type { CalendarPeriod } from '@/utils/dateRanges';

interface CalendarState {
  period: CalendarPeriod;
  /** Null follows today. */
  selectedDate: ClinicDate | null;
  /** The timeline scrolls to each new value. */
  revealedTime: WallTime | null;
}

export const useCalendarStore = create<CalendarState>(() => ({
  period: 'day',
  selectedDate: null,
  revealedTime: null,
}));

export function selectCalendarPeriod(period: CalendarPeriod): void {
  useCalendarStore.setState({ period, revealedTime: null });
}

export function selectCalendarDate(selectedDate: ClinicDate): void {
  useCalendarStore.setState({ selectedDate, revealedTime: null });
}

export function revealCalendarTime(revealedTime: WallTime): void {
  useCalendarStore.setState({ selectedDate: revealedTime.date, revealedTime });
}

export function revealCurrentTime(now: WallTime): void {
  useCalendarStore.setState({ selectedDate: null, revealedTime: now });
}

export function resetCalendar(): void {
  useCalendarStore.setState(useCalendarStore.getInitialState());
}
