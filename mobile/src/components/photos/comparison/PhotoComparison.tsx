import { YStack } from '@tamagui/stacks';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useClinicTime } from '@/hooks/useClinicTime';
import type { Photo } from '@/sync/photoOverlay';
import { countDaysBetween, toClinicDate } from '@/utils/clinicTime';

import { MeasuredArea, MediaScreen } from '../MediaScreen';
import { SideBySideLayout } from './SideBySideLayout';
import { SliderLayout } from './SliderLayout';

const LAYOUT_NAMES = ['slider', 'sideBySide'] as const;

export interface PhotoComparisonProps {
  older: Photo;
  newer: Photo;
}

export function PhotoComparison({ older, newer }: PhotoComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useClinicTime();
  const [layoutName, setLayoutName] = useState<(typeof LAYOUT_NAMES)[number]>('slider');
  // An imported photo without a capture time can be dated after the one that it precedes.
  const [isSwapped, setIsSwapped] = useState(false);
  const [before, after] = isSwapped ? [newer, older] : [older, newer];
  const Layout = layoutName === 'slider' ? SliderLayout : SideBySideLayout;
  const dayCount = countDaysBetween(
    toClinicDate(older.taken_at, timeZone),
    toClinicDate(newer.taken_at, timeZone),
  );

  return (
    <MediaScreen>
      <StackHeader
        title={t('photos.compare.title')}
        actions={
          <IconButton
            icon={ArrowLeftRight}
            label={t('photos.compare.swap')}
            onPress={() => setIsSwapped(!isSwapped)}
          />
        }
      />
      <MeasuredArea>
        {(area) => <Layout key={before.id} before={before} after={after} area={area} />}
      </MeasuredArea>
      <YStack gap="md" paddingHorizontal="lg" paddingTop="md">
        <YStack alignItems="center" gap={1}>
          <Text weight="semibold">
            {dayCount === 0
              ? t('photos.compare.sameDay')
              : t('photos.compare.daysApart', { count: dayCount })}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t(`photos.compare.hints.${layoutName}`)}
          </Text>
        </YStack>
        <SegmentedControl
          label={t('photos.compare.layout')}
          options={LAYOUT_NAMES.map((value) => ({
            value,
            label: t(`photos.compare.layouts.${value}`),
          }))}
          value={layoutName}
          onChange={setLayoutName}
        />
      </YStack>
    </MediaScreen>
  );
}
