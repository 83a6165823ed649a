import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/api/generated/api.schemas';
import { QueryFallback } from '@/components/common/QueryFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMe } from '@/hooks/useMe';
import { useReport } from '@/hooks/useReport';

import { ReportContent } from './ReportContent';
import { ReportSkeleton } from './ReportSkeleton';
import { StaleReportHint } from './StaleReportHint';
import type { PeriodSelection } from './usePeriodSelection';

export interface ReportBodyProps {
  selection: PeriodSelection;
}

/** Loads the selected period's report, and keeps the chosen currency from period to period. */
export function ReportBody({ selection }: ReportBodyProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();
  const [chosenCurrency, setChosenCurrency] = useState<Currency | null>(null);
  const query = useReport(selection.period, selection.range.start_date);
  if (!query.data) {
    return <QueryFallback query={query} skeleton={<ReportSkeleton />} />;
  }

  const addAction = {
    label: t('entry.title'),
    icon: Plus,
    disabled: isReadOnly,
    onPress: () => router.navigate('/transactions/new'),
  };
  return (
    <>
      <StaleReportHint query={query} />
      {query.data.currencies.length > 0 ? (
        <ReportContent
          report={query.data}
          chosenCurrency={chosenCurrency}
          onCurrencyChange={setChosenCurrency}
        />
      ) : (
        <EmptyState
          subject="chart"
          icon={Coins}
          tone="green"
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
          action={selection.isCurrent ? addAction : undefined}
        />
      )}
    </>
  );
}
