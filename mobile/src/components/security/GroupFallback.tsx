import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/api/errors';
import type { QueryFallbackProps } from '@/components/common/QueryFallback';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { SkeletonRows } from '@/components/ui/Skeleton';

export type GroupFallbackProps = Pick<QueryFallbackProps, 'query'>;

/** A one-row QueryFallback, for a group that shares its screen with others. */
export function GroupFallback({ query }: GroupFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') {
    return (
      <RowGroup>
        <Row
          title={t('errors.notCached.title')}
          leading={<IconCircle icon={CloudOff} tone="amber" />}
        />
      </RowGroup>
    );
  }
  if (!query.error) {
    return <SkeletonRows rowCount={1} />;
  }
  return (
    <RowGroup>
      <Row
        title={t('errors.loadFailed')}
        subtitle={translateError(query.error)}
        subtitleLineCount={0}
        leading={<IconCircle icon={TriangleAlert} tone="red" />}
        trailing={
          <IconButton
            icon={RotateCw}
            label={t('common.tryAgain')}
            color="primary"
            onPress={query.refetch}
          />
        }
      />
    </RowGroup>
  );
}
