import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useFormat } from '@/i18n/useFormat';
import type { Appointment } from '@/sync/schedule';
import { endsOnLaterDate, getDurationMinutes } from '@/utils/appointmentTimes';
import { toClinicDate } from '@/utils/clinicTime';

import { getAppointmentAppearance } from './appointmentAppearance';
import { useAppointmentFormat } from './useAppointmentFormat';

export interface AppointmentSummaryCardProps {
  appointment: Appointment;
}

export function AppointmentSummaryCard({ appointment }: AppointmentSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { timeZone } = useClinicTime();
  const { formatTimeRange, formatDuration } = useAppointmentFormat();
  const { icon, tone } = getAppointmentAppearance(appointment);
  const details = [
    formatDate(toClinicDate(appointment.starts_at, timeZone), 'weekdayDayMonthYear'),
    formatDuration(getDurationMinutes(appointment)),
    endsOnLaterDate(appointment, timeZone) && t('appointments.form.endsNextDay'),
  ];

  return (
    <Card gap="sm" padding={20} backgroundColor={tone}>
      <XStack alignItems="center" gap="sm">
        <Icon icon={icon} color="onPrimary" size={18} />
        <Text flex={1} weight="semibold" color="onPrimary">
          {t(`appointments.kinds.${appointment.kind}`)}
        </Text>
        {appointment.syncStatus && <SyncBadge status={appointment.syncStatus} />}
      </XStack>
      <FittedText variant="display" color="onPrimary">
        {formatTimeRange(appointment)}
      </FittedText>
      <Text variant="caption" color="onPrimary">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
