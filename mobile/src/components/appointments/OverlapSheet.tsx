import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Appointment } from '@/sync/schedule';
import type { TimeRange } from '@/utils/appointmentTimes';

import { getAppointmentAppearance } from './appointmentAppearance';
import { useAppointmentFormat } from './useAppointmentFormat';

export interface OverlapSheetProps {
  isOpen: boolean;
  /** Keeps its value after the answer, so that the sheet has content while it closes. */
  warning: {
    timeRange: TimeRange;
    overlaps: Appointment[];
    onAnswer: (shouldSave: boolean) => void;
  } | null;
}

export function OverlapSheet({ isOpen, warning }: OverlapSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatTitle, formatSubtitle, formatTimeRange } = useAppointmentFormat();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => warning?.onAnswer(false)}
      title={t('appointments.overlap.title')}
      icon={<IconCircle icon={TriangleAlert} tone="amber" size={48} />}
    >
      {warning && (
        <>
          <Text color="textSecondary">
            {t('appointments.overlap.message', {
              time: formatTimeRange(warning.timeRange),
              count: warning.overlaps.length,
            })}
          </Text>
          <RowGroup backgroundColor="surfaceInset">
            {warning.overlaps.map((appointment) => (
              <Row
                key={appointment.id}
                leading={<IconCircle {...getAppointmentAppearance(appointment)} />}
                title={formatTitle(appointment)}
                subtitle={formatSubtitle(appointment)}
                subtitleLineCount={0}
              />
            ))}
          </RowGroup>
          <Button
            label={t('appointments.overlap.changeTime')}
            onPress={() => warning.onAnswer(false)}
          />
          <Button
            variant="secondary"
            label={t('appointments.overlap.saveAnyway')}
            onPress={() => warning.onAnswer(true)}
          />
        </>
      )}
    </Sheet>
  );
}
