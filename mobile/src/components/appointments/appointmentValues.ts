import type { Control } from 'react-hook-form';

import type { AppointmentRead } from '@/api/generated/api.schemas';
import type { PhotoDraft, PhotoOwner } from '@/sync/upload';
import type { TimeRange } from '@/utils/appointmentTimes';
import { trimToNull } from '@/utils/text';

export interface AppointmentValues extends Pick<AppointmentRead, 'kind' | 'reminder_minutes'> {
  patient: Pick<AppointmentRead, 'patient_id' | 'patient_name'>;
  timeRange: TimeRange;
  note: string;
  photos: PhotoDraft[];
}

export interface AppointmentFieldProps {
  control: Control<AppointmentValues>;
}

export function toAppointmentValues(appointment: AppointmentRead): AppointmentValues {
  const { kind, reminder_minutes, patient_id, patient_name, starts_at, ends_at } = appointment;
  return {
    kind,
    reminder_minutes,
    patient: { patient_id, patient_name },
    timeRange: { starts_at, ends_at },
    note: appointment.note ?? '',
    photos: [],
  };
}

export function applyAppointmentValues(
  appointment: AppointmentRead,
  { kind, reminder_minutes, patient, timeRange, note }: AppointmentValues,
): AppointmentRead {
  return {
    ...appointment,
    ...patient,
    ...timeRange,
    kind,
    reminder_minutes,
    note: trimToNull(note),
  };
}

export function toPhotoOwner({ id, patient_id }: AppointmentRead): PhotoOwner {
  return { type: 'appointment', id, patientId: patient_id };
}
