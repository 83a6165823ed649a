import { XStack, YStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Period } from '@/api/generated/api.schemas';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { EARLIEST_DATE } from '@/utils/clinicTime';

import { usePeriodLabels } from './usePeriodLabels';
import type { PeriodSelection } from './usePeriodSelection';

export interface PeriodControlsProps {
  selection: PeriodSelection;
}

export function PeriodControls({ selection }: PeriodControlsProps): ReactNode {
  const { t } = useTranslation();
  const { period, range, isCurrent, selectPeriod, stepPeriod } = selection;
  const { title } = usePeriodLabels(period, range);
  const options = Object.values(Period).map((value) => ({
    value,
    label: t(`common.periods.${value}`),
  }));
  return (
    <YStack paddingHorizontal="lg">
      <SegmentedControl
        label={t('reports.period')}
        options={options}
        value={period}
        onChange={selectPeriod}
      />
      <XStack alignItems="center" paddingVertical={2}>
        <IconButton
          icon={ChevronLeft}
          label={t('reports.previousPeriod')}
          backgroundColor="transparent"
          disabled={range.start_date <= EARLIEST_DATE}
          onPress={() => stepPeriod(-1)}
        />
        <XStack
          aria-live="polite"
          flex={1}
          flexWrap="wrap"
          alignItems="baseline"
          justifyContent="center"
          columnGap={6}
        >
          <Text role="heading" variant="section" align="center">
            {title}
          </Text>
          {isCurrent && (
            <Text variant="caption" color="textSecondary">
              {t('reports.soFar')}
            </Text>
          )}
        </XStack>
        <IconButton
          icon={ChevronRight}
          label={t('reports.nextPeriod')}
          backgroundColor="transparent"
          disabled={isCurrent}
          onPress={() => stepPeriod(1)}
        />
      </XStack>
    </YStack>
  );
}
