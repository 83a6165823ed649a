import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionFallback } from '@/components/common/SectionFallback';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { LabeledGroup, Section } from '@/components/ui/Section';
import { usePatientAppointments } from '@/hooks/useAppointments';
import { useClinicTime, useCurrentMinute } from '@/hooks/useClinicTime';
import { useMe } from '@/hooks/useMe';
import { useIsPatientUnsent } from '@/hooks/usePatients';
import type { Appointment } from '@/sync/schedule';
import { splitUpcomingAndPast } from '@/utils/appointments';

import { AppointmentRow } from './AppointmentRow';
import { useAppointmentFormat } from './useAppointmentFormat';

const COLLAPSED_PAST_COUNT = 2;

export interface PatientAppointmentsSectionProps {
  patientId: string;
  patientName: string;
}

export function PatientAppointmentsSection({
  patientId,
  patientName,
}: PatientAppointmentsSectionProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();
  const { formatShortDate } = useClinicTime();
  const { formatTimeRange } = useAppointmentFormat();
  const { appointments, query } = usePatientAppointments(patientId);
  const isComplete = useIsPatientUnsent(patientId) || query.data !== undefined;
  const { upcoming, past } = splitUpcomingAndPast(appointments, useCurrentMinute());
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePast = isExpanded ? past : past.slice(0, COLLAPSED_PAST_COUNT);
  const hiddenCount = past.length - visiblePast.length;

  function renderRow(appointment: Appointment): ReactNode {
    return (
      <AppointmentRow
        key={appointment.id}
        appointment={appointment}
        title={t(`appointments.kinds.${appointment.kind}`)}
        subtitle={`${formatShortDate(appointment.starts_at)} · ${formatTimeRange(appointment)}`}
      />
    );
  }

  return (
    <Section
      title={t('appointments.patientSection.title')}
      action={{
        label: t('appointments.new'),
        disabled: isReadOnly,
        onPress: () =>
          router.navigate({ pathname: '/appointments/new', params: { patientId, patientName } }),
      }}
    >
      {upcoming.length > 0 && (
        <LabeledGroup label={t('appointments.patientSection.upcoming')}>
          <RowGroup>{upcoming.map(renderRow)}</RowGroup>
        </LabeledGroup>
      )}
      {past.length > 0 && (
        <LabeledGroup label={t('appointments.patientSection.past')}>
          <RowGroup>
            {visiblePast.map(renderRow)}
            {hiddenCount > 0 && (
              <Button
                isCompact
                variant="text"
                label={t('appointments.patientSection.showEarlier', { count: hiddenCount })}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </RowGroup>
        </LabeledGroup>
      )}
      {!isComplete && <SectionFallback query={query} />}
      {isComplete && appointments.length === 0 && (
        <RowGroup>
          <Row
            leading={<IconCircle icon={CalendarDays} tone="slate" />}
            title={t('appointments.patientSection.empty')}
            subtitle={t('appointments.patientSection.emptyHint')}
            subtitleLineCount={0}
          />
        </RowGroup>
      )}
    </Section>
  );
}
