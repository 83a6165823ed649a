import {
  matchesFilters,
  parseTransactionFilters,
  type TransactionFilters,
} from '@/utils/transactionFilters';

import { buildTransaction, MEMBER_ID } from '../support/builders';

const TIME_ZONE = 'Europe/Istanbul';

describe('matchesFilters', () => {
  const transaction = buildTransaction({
    occurred_at: '2026-09-29T21:30:00Z',
    amount: '2400.50',
    currency: 'EUR',
    operation_label: 'Saç  ekimi',
    note: 'Kapora',
    patient_name: 'İsmail Işık',
  });

  it.each<[TransactionFilters, boolean]>([
    [{}, true],
    [{ start_date: '2026-09-30', end_date: '2026-09-30' }, true],
    [{ end_date: '2026-09-29' }, false],
    [{ start_date: '2026-10-01' }, false],
    [{ type: 'income', currency: 'EUR', payment_method: 'cash', created_by: MEMBER_ID }, true],
    [{ type: 'income', currency: 'GBP' }, false],
    [{ automatic: true }, false],
    [{ operation_label: 'SAÇ EKİMİ' }, true],
    [{ operation_label: 'Saç' }, false],
    [{ operation_label: '' }, false],
    [{ q: 'isik ISMAIL kapora sac' }, true],
    [{ q: 'ismail botoks' }, false],
    [{ q: '2,400.50' }, true],
    [{ q: '2.400,5' }, true],
    [{ q: '240' }, false],
  ])('with %j returns %s', (filters, expected) => {
    expect(matchesFilters(transaction, filters, TIME_ZONE)).toBe(expected);
  });

  it('selects a transaction without a label by the empty label', () => {
    const unlabeled = buildTransaction({ operation_label: null });

    expect(matchesFilters(unlabeled, { operation_label: '' }, TIME_ZONE)).toBe(true);
  });
});

describe('parseTransactionFilters', () => {
  it.each([
    [
      { start_date: '2027-02-28', currency: 'EUR' },
      { start_date: '2027-02-28', currency: 'EUR' },
    ],
    [{ automatic: 'true' }, { automatic: true }],
    [{ operation_label: '' }, { operation_label: '' }],
    [{ start_date: '2027-02-30', end_date: 'soon', currency: 'CHF', automatic: 'false' }, {}],
  ])('converts %j to %j', (params, expected) => {
    expect(parseTransactionFilters(params)).toEqual(expected);
  });
});
