import { XStack, YStack } from '@tamagui/stacks';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PatientPickerSheet } from '@/components/patients/PatientPickerSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { useOpenCharges, useOpenChargesSubscription } from '@/hooks/useCharges';
import { useFormat } from '@/i18n/useFormat';
import { sumBalancesDue } from '@/utils/chargeBalances';

import { type EntryFieldProps, setEntryValues } from './entryValues';

interface ChosenPatientRowProps {
  patientId: string;
  name: string;
  onPress: () => void;
}

function ChosenPatientRow({ patientId, name, onPress }: ChosenPatientRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { isLoaded } = useOpenChargesSubscription();
  const amountDue = sumBalancesDue(useOpenCharges(patientId))
    .map(({ balance, currency }) => formatMoney(balance, currency))
    .join(', ');
  const fallbackSubtitle = t(isLoaded ? 'common.patient' : 'entry.patient.balanceNotLoaded');
  return (
    <Row
      title={name}
      subtitle={amountDue ? t('charges.leftToPay', { amount: amountDue }) : fallbackSubtitle}
      leading={<Avatar name={name} size={36} />}
      onPress={onPress}
    />
  );
}

export function EntryPatientRow({ form }: EntryFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [patientId, patientName] = useWatch({
    control: form.control,
    name: ['patient_id', 'patient_name'],
  });

  function setPatient(id: string | null, name: string | null): void {
    setEntryValues(form, { patient_id: id, patient_name: name });
  }

  return (
    <>
      {patientId === null ? (
        <Row
          title={t('entry.patient.choose')}
          subtitle={t('entry.patient.optional')}
          leading={<IconCircle icon={UserRound} tone="slate" size={36} />}
          trailing={<Icon icon={Plus} color="textSecondary" size={18} />}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <XStack alignItems="center" paddingRight={3}>
          <YStack flex={1}>
            <ChosenPatientRow
              patientId={patientId}
              name={patientName ?? t('common.patient')}
              onPress={() => setIsPickerOpen(true)}
            />
          </YStack>
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('entry.patient.remove')}
            onPress={() => setPatient(null, null)}
          />
        </XStack>
      )}
      <PatientPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={({ id, full_name }) => setPatient(id, full_name)}
      />
    </>
  );
}
