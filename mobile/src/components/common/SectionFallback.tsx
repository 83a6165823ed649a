import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { SkeletonRows } from '@/components/ui/Skeleton';

import type { QueryFallbackProps } from './QueryFallback';

export type SectionFallbackProps = Pick<QueryFallbackProps, 'query'>;

/** Like QueryFallback, but one row high, for a screen with several sections. */
export function SectionFallback({ query }: SectionFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') {
    return (
      <RowGroup>
        <Row
          title={t('errors.notCached.title')}
          leading={<IconCircle icon={CloudOff} tone="slate" />}
        />
      </RowGroup>
    );
  }
  if (query.error) {
    return (
      <RowGroup>
        <Row
          title={t('errors.loadFailed')}
          leading={<IconCircle icon={TriangleAlert} tone="red" />}
          trailing={
            <IconButton
              icon={RotateCw}
              label={t('common.retry')}
              color="primary"
              onPress={query.refetch}
            />
          }
        />
      </RowGroup>
    );
  }
  return <SkeletonRows rowCount={1} />;
}
