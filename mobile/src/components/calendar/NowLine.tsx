import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Circle } from '@/components/ui/IconCircle';
import { formatMinuteOfDay } from '@/utils/clinicTime';

const DOT_SIZE = 10;

export interface NowLineProps {
  minuteOfDay: number;
  minuteHeight: number;
}

export function NowLine({ minuteOfDay, minuteHeight }: NowLineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack
      role="img"
      aria-label={t('appointments.calendar.currentTime', { time: formatMinuteOfDay(minuteOfDay) })}
      pointerEvents="none"
      position="absolute"
      top={minuteOfDay * minuteHeight - DOT_SIZE / 2}
      left={-DOT_SIZE / 2}
      right={0}
      alignItems="center"
    >
      <Circle width={DOT_SIZE} height={DOT_SIZE} backgroundColor="red" />
      <YStack flex={1} height={2} backgroundColor="red" />
    </XStack>
  );
}
