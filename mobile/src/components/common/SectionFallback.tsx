import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';

import type { QueryFallbackProps } from './QueryFallback';

export interface SectionMessageProps {
  text: string;
}

/** One line in place of a section's content. */
export function SectionMessage({ text }: SectionMessageProps): ReactNode {
  return (
    <Card>
      <Text color="textSecondary">{text}</Text>
    </Card>
  );
}

/** Like QueryFallback, but small enough for one of several sections on a screen. */
export function SectionFallback({ query }: Pick<QueryFallbackProps, 'query'>): ReactNode {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') {
    return <SectionMessage text={t('errors.notCached.title')} />;
  }
  if (query.error) {
    return (
      <Card flexDirection="row" alignItems="center" paddingVertical="xs" paddingRight="xs">
        <Text flex={1} color="textSecondary">
          {t('errors.loadFailed')}
        </Text>
        <Button isCompact variant="text" label={t('common.tryAgain')} onPress={query.refetch} />
      </Card>
    );
  }
  return <SkeletonRows rowCount={2} />;
}
