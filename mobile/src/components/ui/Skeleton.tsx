import { styled, View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from './Card';
import { ROW_LAYOUT } from './Row';

export const Skeleton = styled(View, {
  height: 12,
  borderRadius: 'full',
  backgroundColor: 'surfaceVariant',
});

export interface SkeletonRowsProps {
  rowCount?: number;
}

export function SkeletonRows({ rowCount = 5 }: SkeletonRowsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <XStack key={index} {...ROW_LAYOUT}>
          <Skeleton width={40} height={40} />
          <YStack flex={1} gap="sm">
            <Skeleton width={index % 2 === 0 ? '60%' : '45%'} />
            <Skeleton width="80%" height={10} />
          </YStack>
          <Skeleton width={56} />
        </XStack>
      ))}
    </RowGroup>
  );
}
