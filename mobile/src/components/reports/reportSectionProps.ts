import type { CurrencyReport, ListTransactionsParams } from '@/api/generated/api.schemas';

/** Filters of the transaction list, as route parameters. */
export type TransactionLinkParams = { [Filter in keyof ListTransactionsParams]?: string };

export interface ReportSectionProps {
  currencyReport: CurrencyReport;
  /** Opens the transactions of the report's period and currency that also match filters. */
  onOpenTransactions: (filters: TransactionLinkParams) => void;
}
