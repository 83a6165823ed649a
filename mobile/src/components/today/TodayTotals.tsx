import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TurkishLira from 'lucide-react-native/icons/turkish-lira';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/common/QueryFallback';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLatestTransactions, useTodayTotals } from '@/hooks/useTransactions';

import { TotalsTable } from './TotalsTable';

export function TodayTotals(): ReactNode {
  const { t } = useTranslation();
  const { totals, query } = useTodayTotals();
  const latest = useLatestTransactions();

  if (totals.length > 0) {
    return (
      <>
        <TotalsTable totals={totals} />
        {!query.data && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('today.partialTotals')}
          </Text>
        )}
      </>
    );
  }
  if (!query.data && !query.isPaused) {
    return <QueryFallback query={query} skeleton={<SkeletonRows rowCount={2} />} />;
  }
  if (latest.query.data && latest.transactions.length === 0) {
    return (
      <EmptyState
        subject="receipt"
        icon={TurkishLira}
        tone="green"
        title={t('today.firstRun.title')}
        message={t('today.firstRun.message')}
      />
    );
  }
  // Compact, so that the shortcuts stay in reach each morning.
  const state = query.data ? 'emptyDay' : 'offlineDay';
  return (
    <RowGroup>
      <Row
        title={t(`today.${state}.title`)}
        subtitle={t(`today.${state}.message`)}
        subtitleLineCount={0}
        leading={<IconCircle icon={query.data ? Sunrise : CloudOff} tone="amber" />}
      />
    </RowGroup>
  );
}
