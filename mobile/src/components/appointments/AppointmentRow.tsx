import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentIndicators } from '@/components/common/AttachmentIndicators';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Appointment } from '@/sync/schedule';

import { getAppointmentAppearance, STATUS_APPEARANCES } from './appointmentAppearance';

export interface AppointmentRowProps {
  appointment: Appointment;
  title: string;
  subtitle: string;
  hasOverlap?: boolean;
}

export function AppointmentRow({
  appointment,
  title,
  subtitle,
  hasOverlap = false,
}: AppointmentRowProps): ReactNode {
  const { t } = useTranslation();
  const { status, syncStatus } = appointment;
  const hasBadges = status !== 'scheduled' || hasOverlap || syncStatus !== undefined;

  return (
    <Row
      title={title}
      leading={<IconCircle {...getAppointmentAppearance(appointment)} />}
      subtitle={
        <>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
          {hasBadges && (
            <XStack flexWrap="wrap" gap="xs" marginTop={3}>
              {status !== 'scheduled' && (
                <Badge
                  {...STATUS_APPEARANCES[status]}
                  label={t(`appointments.statuses.${status}`)}
                />
              )}
              {hasOverlap && (
                <Badge icon={TriangleAlert} tone="amber" label={t('appointments.overlap.badge')} />
              )}
              {syncStatus && <SyncBadge status={syncStatus} />}
            </XStack>
          )}
        </>
      }
      trailing={<AttachmentIndicators record={appointment} hasNote={Boolean(appointment.note)} />}
      hasChevron
      onPress={() => router.navigate(`/appointments/${appointment.id}`)}
    />
  );
}
