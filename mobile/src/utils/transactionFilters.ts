/** The filters of GET /transactions, applied on the phone to queued and cached rows. */
import {
  Currency,
  type ListTransactionsParams,
  PaymentMethod,
  type TransactionRead,
  TransactionType,
} from '@/api/generated/api.schemas';

import { type ClinicDate, toClinicDate } from './clinicTime';
import { isClinicDate } from './dateRanges';
import { type MinorUnits, toMinorUnits } from './money';
import { buildSearchText, splitSearchTerms } from './search';

export type TransactionFilters = {
  [Name in Exclude<keyof ListTransactionsParams, 'cursor' | 'limit'>]?: NonNullable<
    ListTransactionsParams[Name]
  >;
};

export type TransactionRouteParams = Partial<Record<keyof TransactionFilters, string>>;

const EQUALITY_FILTERS = [
  'type',
  'currency',
  'payment_method',
  'created_by',
  'patient_id',
  'charge_id',
  'recurring_rule_id',
] as const;

function parseDate(text = ''): ClinicDate | undefined {
  return isClinicDate(text) ? text : undefined;
}

/** Convert a route's parameters, except q. An invalid date or enum value is ignored. */
export function parseTransactionFilters(params: TransactionRouteParams): TransactionFilters {
  return {
    start_date: parseDate(params.start_date),
    end_date: parseDate(params.end_date),
    type: Object.values(TransactionType).find((type) => type === params.type),
    currency: Object.values(Currency).find((currency) => currency === params.currency),
    payment_method: Object.values(PaymentMethod).find((method) => method === params.payment_method),
    created_by: params.created_by,
    automatic: params.automatic === 'true' || undefined,
    operation_label: params.operation_label,
    patient_id: params.patient_id,
    charge_id: params.charge_id,
    recurring_rule_id: params.recurring_rule_id,
  };
}

/** Return one key for all labels that differ only in case or spacing. */
export function buildOperationKey(label: string | null): string {
  return (label ?? '').normalize('NFC').replace(/[İı]/g, 'i').toLowerCase().replace(/\s/g, '');
}

/** Read a search term as an amount in either language: "1500", "1,500.50" or "1.500,50". */
function parseAmountTerm(term: string): MinorUnits | null {
  const decimal = term.replace(/[.,](?=\d{3})/g, '').replace(',', '.');
  return /^\d+(\.\d{1,2})?$/.test(decimal) ? toMinorUnits(decimal) : null;
}

function matchesSearch(transaction: TransactionRead, query: string): boolean {
  const { operation_label, note, patient_name, amount } = transaction;
  const searchText = buildSearchText(operation_label, note, patient_name);
  return splitSearchTerms(query).every(
    (term) => searchText.includes(term) || parseAmountTerm(term) === toMinorUnits(amount),
  );
}

export function matchesFilters(
  transaction: TransactionRead,
  filters: TransactionFilters,
  timeZone: string,
): boolean {
  const date = toClinicDate(transaction.occurred_at, timeZone);
  const { start_date = date, end_date = date, operation_label, automatic, q } = filters;
  return (
    start_date <= date &&
    date <= end_date &&
    EQUALITY_FILTERS.every((name) => !filters[name] || filters[name] === transaction[name]) &&
    (!automatic || transaction.created_by === null) &&
    (operation_label === undefined ||
      buildOperationKey(operation_label) === buildOperationKey(transaction.operation_label)) &&
    (q === undefined || matchesSearch(transaction, q))
  );
}
