import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency, CurrencyReport, Report } from '@/api/generated/api.schemas';
import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';

import { ReportChart } from './chart/ReportChart';
import { CurrencyCards } from './CurrencyCards';
import { NetHeadline } from './NetHeadline';
import { OperationSection } from './operations/OperationSection';
import { PaymentMethodSection } from './PaymentMethodSection';
import type { TransactionLinkParams } from './reportSectionProps';
import { TeamSection } from './TeamSection';
import { TypeTotal } from './TypeTotal';
import { usePeriodLabels } from './usePeriodLabels';

export interface ReportContentProps {
  /** Has at least one currency. */
  report: Report;
  chosenCurrency: Currency | null;
  onCurrencyChange: (currency: Currency) => void;
}

/** Prefer a currency with transactions in this period, and among those the clinic's default. */
function getInitialReport(reports: CurrencyReport[], defaultCurrency: Currency): CurrencyReport {
  const nonEmptyReports = reports.filter(({ count }) => count > 0);
  const candidates = nonEmptyReports.length > 0 ? nonEmptyReports : reports;
  return candidates.find(({ currency }) => currency === defaultCurrency) ?? candidates[0];
}

export function ReportContent({
  report,
  chosenCurrency,
  onCurrencyChange,
}: ReportContentProps): ReactNode {
  const { t } = useTranslation();
  const { clinic } = useMe();
  const labels = usePeriodLabels(report.period, report);
  const { start_date, end_date, currencies } = report;
  const currencyReport =
    currencies.find(({ currency }) => currency === chosenCurrency) ??
    getInitialReport(currencies, clinic.default_currency);
  const { currency } = currencyReport;

  function openTransactions(filters: TransactionLinkParams): void {
    const params = { start_date, end_date, currency, ...filters };
    router.navigate({ pathname: '/transactions', params });
  }

  const sectionProps = { currencyReport, onOpenTransactions: openTransactions };
  return (
    <>
      {currencies.length > 1 && (
        <CurrencyCards
          reports={currencies}
          selectedCurrency={currency}
          onSelect={onCurrencyChange}
        />
      )}
      <Card gap="md">
        <NetHeadline currencyReport={currencyReport} previousPeriodName={labels.previousPeriod} />
        {/* The key drops a selected bucket index, which a shorter series may lack. */}
        <ReportChart
          key={currencyReport.series.length}
          report={report}
          currencyReport={currencyReport}
          labels={labels}
        />
        <Divider />
        <XStack gap="md">
          <TypeTotal type="income" {...sectionProps} />
          <TypeTotal type="expense" {...sectionProps} />
        </XStack>
      </Card>
      {currencyReport.count > 0 ? (
        <>
          <OperationSection type="income" {...sectionProps} />
          <OperationSection type="expense" {...sectionProps} />
          <PaymentMethodSection {...sectionProps} />
          <TeamSection {...sectionProps} />
        </>
      ) : (
        <Card>
          <Text color="textSecondary" align="center">
            {t('reports.empty.currency', { currency })}
          </Text>
        </Card>
      )}
    </>
  );
}
