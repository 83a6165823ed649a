import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppointmentRead, MeRead } from '@/api/generated/api.schemas';
import { AppointmentForm } from '@/components/appointments/AppointmentForm';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMe } from '@/hooks/useMe';
import { revealCalendarTime } from '@/stores/calendar';
import { showToast } from '@/stores/toast';
import { enqueueCreate } from '@/sync/mutationQueue';
import { buildTimeRange, SLOT_MINUTES, suggestStart } from '@/utils/appointmentTimes';
import { toEpochMs, toInstant, toWallTime } from '@/utils/clinicTime';

type NewAppointmentParams = { patientId?: string; patientName?: string; startsAt?: string };

function resolveStart(startsAt: string | undefined, timeZone: string): string {
  if (startsAt && Number.isFinite(toEpochMs(startsAt))) {
    return new Date(startsAt).toISOString();
  }
  const now = toWallTime(Date.now(), timeZone);
  return toInstant(suggestStart(now.date, now), timeZone);
}

function buildNewAppointment(params: NewAppointmentParams, me: MeRead): AppointmentRead {
  return {
    id: randomUUID(),
    kind: 'consultation',
    status: 'scheduled',
    ...buildTimeRange(resolveStart(params.startsAt, me.clinic.time_zone), SLOT_MINUTES),
    patient_id: params.patientId ?? null,
    patient_name: params.patientName ?? null,
    note: null,
    reminder_minutes: 60,
    photo_count: 0,
    created_by: me.member.id,
    created_at: new Date().toISOString(),
  };
}

export default function NewAppointmentScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<NewAppointmentParams>();
  const me = useMe();
  const { timeZone, formatShortDate, formatTime } = useClinicTime();
  const [newAppointment] = useState(() => buildNewAppointment(params, me));
  const isOpenedFromCalendar = params.startsAt !== undefined;

  async function createAppointment(appointment: AppointmentRead): Promise<void> {
    await enqueueCreate('appointment', appointment);
    const date = formatShortDate(appointment.starts_at);
    const time = formatTime(appointment.starts_at);
    showToast({ message: t('appointments.form.saved', { date, time }) });
    if (isOpenedFromCalendar) {
      revealCalendarTime(toWallTime(appointment.starts_at, timeZone));
    }
  }

  return <AppointmentForm isNew appointment={newAppointment} onSave={createAppointment} />;
}
