import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';

function FigureSkeleton(): ReactNode {
  return (
    <YStack flex={1} gap="sm">
      <Skeleton width="45%" height={8} />
      <Skeleton width="75%" height={14} />
    </YStack>
  );
}

export function ReportSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <YStack role="progressbar" aria-label={t('common.loading')} gap="md">
      <XStack gap={6}>
        {[0, 1, 2].map((index) => (
          <Card key={index} flex={1} flexDirection="row" padding="md" borderRadius="tile">
            <FigureSkeleton />
          </Card>
        ))}
      </XStack>
      <Card gap="lg">
        <YStack gap={10}>
          <Skeleton width={32} />
          <Skeleton width="50%" height={28} />
          <Skeleton width="65%" />
        </YStack>
        <Skeleton height={184} borderRadius="control" />
        <XStack gap="md" paddingVertical="md">
          <FigureSkeleton />
          <FigureSkeleton />
        </XStack>
      </Card>
    </YStack>
  );
}
