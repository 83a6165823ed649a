import { YStack } from '@tamagui/stacks';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';

const MESSAGE_PROPS = { variant: 'caption', color: 'textSecondary', align: 'center' } as const;

export interface PagedListFooterProps {
  query: UseInfiniteQueryResult;
}

/** Says why a list ends before its last row: offline, failed or loading. */
export function PagedListFooter({ query }: PagedListFooterProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data && !query.hasNextPage) {
    return null;
  }
  if (!isOnline) {
    return (
      <YStack padding="lg">
        <Text {...MESSAGE_PROPS}>{t('common.moreWhenOnline')}</Text>
      </YStack>
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <YStack paddingHorizontal="lg" paddingTop="lg">
        <Text {...MESSAGE_PROPS}>{translateError(query.error)}</Text>
        <Button variant="text" label={t('common.tryAgain')} onPress={query.fetchNextPage} />
      </YStack>
    );
  }
  return (
    <YStack paddingTop="md">
      <SkeletonRows rowCount={2} />
    </YStack>
  );
}
