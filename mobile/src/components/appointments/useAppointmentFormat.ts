import { useTranslation } from 'react-i18next';

import type { AppointmentRead } from '@/api/generated/api.schemas';
import { useMe } from '@/hooks/useMe';
import type { TimeRange } from '@/utils/appointmentTimes';
import { formatMinuteOfDay, toWallTime } from '@/utils/clinicTime';

export interface AppointmentFormat {
  /** The patient's name, or the kind if no patient is linked. */
  formatTitle: (appointment: AppointmentRead) => string;
  /** "Consultation · 10:00–11:00", without the kind if that is the title. */
  formatSubtitle: (appointment: AppointmentRead) => string;
  /** "10:00" */
  formatStartTime: (range: TimeRange) => string;
  /** "10:00–11:00" */
  formatTimeRange: (range: TimeRange) => string;
  /** "1 h 30 min" */
  formatDuration: (durationMinutes: number) => string;
}

export function useAppointmentFormat(): AppointmentFormat {
  const { t } = useTranslation();
  const timeZone = useMe().clinic.time_zone;

  function formatTitle({ patient_name, kind }: AppointmentRead): string {
    return patient_name ?? t(`appointments.kinds.${kind}`);
  }

  function formatStartTime({ starts_at }: TimeRange): string {
    return formatMinuteOfDay(toWallTime(starts_at, timeZone).minuteOfDay);
  }

  function formatTimeRange(range: TimeRange): string {
    const endTime = formatMinuteOfDay(toWallTime(range.ends_at, timeZone).minuteOfDay);
    return `${formatStartTime(range)}–${endTime}`;
  }

  function formatSubtitle(appointment: AppointmentRead): string {
    const timeRange = formatTimeRange(appointment);
    return appointment.patient_name === null
      ? timeRange
      : `${t(`appointments.kinds.${appointment.kind}`)} · ${timeRange}`;
  }

  function formatDuration(durationMinutes: number): string {
    const wholeMinutes = Math.ceil(durationMinutes);
    const hours = Math.floor(wholeMinutes / 60);
    const minutes = wholeMinutes % 60;
    return [
      hours > 0 && t('appointments.duration.hours', { count: hours }),
      minutes > 0 && t('appointments.duration.minutes', { count: minutes }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  return { formatTitle, formatSubtitle, formatStartTime, formatTimeRange, formatDuration };
}
