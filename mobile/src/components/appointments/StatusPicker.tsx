import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentStatus } from '@/api/generated/api.schemas';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playSelectionHaptic } from '@/services/haptics';
import { getTint } from '@/theme/colors';

import { STATUS_APPEARANCES } from './appointmentAppearance';

export interface StatusPickerProps {
  value: AppointmentStatus;
  disabled: boolean;
  onChange: (status: AppointmentStatus) => void;
}

export function StatusPicker({ value, disabled, onChange }: StatusPickerProps): ReactNode {
  const { t } = useTranslation();

  function selectStatus(status: AppointmentStatus): void {
    playSelectionHaptic();
    onChange(status);
  }

  return (
    <XStack role="radiogroup" aria-label={t('appointments.detail.status')} gap={6}>
      {Object.values(AppointmentStatus).map((status) => {
        const { icon, tone } = STATUS_APPEARANCES[status];
        const isSelected = status === value;
        const color = isSelected ? tone : 'textSecondary';
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled && !isSelected}
            flexGrow={1}
            flexShrink={1}
            alignItems="center"
            gap={6}
            paddingHorizontal={2}
            paddingVertical={10}
            borderWidth={1.5}
            borderRadius="tile"
            borderColor={isSelected ? tone : 'card'}
            backgroundColor={isSelected ? getTint(tone) : 'card'}
            onPress={() => selectStatus(status)}
          >
            <Icon icon={icon} color={color} />
            <Text
              adjustsFontSizeToFit
              variant="label"
              weight="semibold"
              color={color}
              numberOfLines={1}
            >
              {t(`appointments.statuses.${status}`)}
            </Text>
          </Touchable>
        );
      })}
    </XStack>
  );
}
