import { XStack } from '@tamagui/stacks';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useEntityMutations } from '@/hooks/useMutationQueue';
import { isUnsent } from '@/sync/mutation';
import type { Instant } from '@/utils/clinicTime';

export interface StaleReportHintProps {
  fetchedAt: Instant;
}

/** The server computes reports, so they lack unsent transactions and, offline, later ones. */
export function StaleReportHint({ fetchedAt }: StaleReportHintProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useClinicTime();
  const isOnline = useIsOnline();
  const unsentCount = useEntityMutations('transaction').filter(isUnsent).length;
  const sentences = [
    !isOnline && t('reports.updatedAt', { time: formatTimestamp(fetchedAt) }),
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
