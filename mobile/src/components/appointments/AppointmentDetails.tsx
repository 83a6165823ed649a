import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import PenLine from 'lucide-react-native/icons/pen-line';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientBalanceBadges } from '@/components/charges/PatientBalanceBadges';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDebtorIds } from '@/hooks/useCharges';
import { useMemberNames } from '@/hooks/useMembers';
import type { Appointment } from '@/sync/schedule';

export interface AppointmentDetailsProps {
  appointment: Appointment;
}

export function AppointmentDetails({ appointment }: AppointmentDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { getMemberName } = useMemberNames();
  const debtorIds = useDebtorIds();
  const { patient_id: patientId, patient_name: patientName } = appointment;

  return (
    <RowGroup>
      {patientId !== null && patientName !== null ? (
        <Row
          hasChevron
          leading={<Avatar name={patientName} />}
          title={patientName}
          subtitle={
            <XStack flexWrap="wrap" alignItems="center" columnGap="sm">
              <Text variant="caption" color="textSecondary">
                {t(debtorIds.has(patientId) ? 'appointments.detail.leftToPay' : 'common.patient')}
              </Text>
              <PatientBalanceBadges patientId={patientId} />
            </XStack>
          }
          onPress={() => router.navigate(`/patients/${patientId}`)}
        />
      ) : (
        <DetailRow
          icon={UserRound}
          label={t('common.patient')}
          value={t('appointments.detail.noPatient')}
        />
      )}
      <DetailRow
        icon={Bell}
        label={t('appointments.form.reminder')}
        value={t(`appointments.reminders.${appointment.reminder_minutes}`)}
      />
      <DetailRow
        icon={PenLine}
        label={t('appointments.detail.bookedBy')}
        value={getMemberName(appointment.created_by)}
      />
    </RowGroup>
  );
}
