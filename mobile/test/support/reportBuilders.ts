import { randomUUID } from 'node:crypto';

import type {
  CurrencyReport,
  RecurringRuleRead,
  Report,
  SeriesBucket,
} from '@/api/generated/api.schemas';

import { MEMBER_ID } from './builders';

export function buildBucket(overrides: Partial<SeriesBucket> = {}): SeriesBucket {
  const amounts = { income: '0.00', expense: '0.00', previous_income: '0.00' };
  return { start: '2027-01-01T00:00:00+03:00', ...amounts, ...overrides };
}

export function buildCurrencyReport(overrides: Partial<CurrencyReport> = {}): CurrencyReport {
  const totals = { income: '1500.00', expense: '300.00', net: '1200.00', count: 2 };
  return {
    currency: 'TRY',
    ...totals,
    comparison: {
      income: { previous: '1000.00', difference: '500.00', change_percent: '50.0' },
      expense: { previous: '0.00', difference: '300.00', change_percent: null },
      net: { previous: '1000.00', difference: '200.00', change_percent: '20.0' },
    },
    series: [buildBucket(), buildBucket({ income: '1500.00', expense: '300.00' })],
    operations: [
      { type: 'income', label: 'Consultation', amount: '1500.00', count: 1 },
      { type: 'expense', label: 'Supplies', amount: '300.00', count: 1 },
    ],
    members: [{ member_id: MEMBER_ID, ...totals }],
    payment_methods: [{ payment_method: 'cash', ...totals }],
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    period: 'month',
    start_date: '2027-01-01',
    end_date: '2027-01-31',
    started_bucket_count: 2,
    currencies: [buildCurrencyReport()],
    ...overrides,
  };
}

export function buildRule(overrides: Partial<RecurringRuleRead> = {}): RecurringRuleRead {
  return {
    id: randomUUID(),
    label: 'Rent',
    type: 'expense',
    amount: '24000.00',
    currency: 'TRY',
    payment_method: 'transfer',
    frequency: 'monthly',
    day_of_period: 25,
    start_date: '2027-01-01',
    end_date: null,
    last_generated: null,
    next_date: '2027-01-25',
    active: true,
    admin_only: true,
    ...overrides,
  };
}
