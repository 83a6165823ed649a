import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/api/errors';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';

export interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch: () => unknown };
  skeleton?: ReactNode;
}

/** What to show in place of content when query has no data: offline, failed or loading. */
export function QueryFallback({
  query,
  skeleton = <SkeletonRows />,
}: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        subject="list"
        icon={CloudOff}
        tone="amber"
        title={t('errors.notCached.title')}
        message={t('errors.notCached.message')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        subject="list"
        icon={TriangleAlert}
        tone="red"
        title={t('errors.loadFailed')}
        message={translateError(query.error)}
        action={{ label: t('common.tryAgain'), onPress: query.refetch }}
      />
    );
  }
  return skeleton;
}

export interface RecordFallbackScreenProps extends QueryFallbackProps {
  title?: string;
  query: UseQueryResult;
}

/** The whole screen for a useRecord result without a record. */
export function RecordFallbackScreen({ title, ...props }: RecordFallbackScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScrollView>
        {props.query.data && !props.query.isFetching ? (
          <EmptyState
            subject="list"
            icon={SearchX}
            tone="slate"
            title={t('errors.missingRecord.title')}
            message={t('errors.missingRecord.message')}
          />
        ) : (
          <QueryFallback {...props} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
