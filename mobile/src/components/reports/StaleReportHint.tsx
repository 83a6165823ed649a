import { XStack } from '@tamagui/stacks';
import type { UseQueryResult } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useEntityMutations } from '@/hooks/useMutationQueue';
import { isUnsent } from '@/sync/mutation';

export interface StaleReportHintProps {
  query: UseQueryResult;
}

/** A report lacks unsent transactions and, if it cannot be refetched, all later ones. */
export function StaleReportHint({ query }: StaleReportHintProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useClinicTime();
  const isOutdated = !useIsOnline() || query.isError;
  const unsentCount = useEntityMutations('transaction').filter(isUnsent).length;
  const sentences = [
    isOutdated && t('reports.updatedAt', { time: formatTimestamp(query.dataUpdatedAt) }),
    unsentCount > 0 && t('reports.uncounted', { count: unsentCount }),
  ].filter(Boolean);
  return (
    sentences.length > 0 && (
      <XStack aria-live="polite" alignItems="center" gap={10} paddingHorizontal={14}>
        <Icon icon={Info} color="textSecondary" size={16} />
        <Text variant="caption" color="textSecondary" flex={1}>
          {sentences.join(' ')}
        </Text>
      </XStack>
    )
  );
}
