import { applyPayments, sumBalancesDue } from '@/utils/chargeBalances';

import { buildTransaction } from '../support/builders';
import { buildCharge } from '../support/charges';

const charge = buildCharge({ amount: '3000.00', payments: { deposit: '600.00' } });

it.each([
  ['a new payment', { id: 'new', amount: '400.00' }, '2000.00'],
  ['a payment that the server has counted', { id: 'deposit', amount: '600.00' }, '2400.00'],
  ['an edited payment', { id: 'deposit', amount: '700.00' }, '2300.00'],
  ['a payment taken off the charge', { id: 'deposit', charge_id: null }, '3000.00'],
  ['a payment in another currency', { amount: '500.00', applied_amount: '580.00' }, '1820.00'],
  ['a refund', { type: 'expense', amount: '200.00' }, '2600.00'],
] as const)('applies %s', (_name, fields, expectedBalance) => {
  const payment = buildTransaction({ charge_id: charge.id, ...fields });

  expect(applyPayments(charge, [payment]).balance).toBe(expectedBalance);
});

it('sums balances per currency, without offsetting an overpayment', () => {
  const balances = sumBalancesDue([
    buildCharge({ currency: 'EUR', balance: '100.00' }),
    buildCharge({ currency: 'EUR', balance: '-40.00' }),
    buildCharge({ currency: 'GBP', balance: '5.00' }),
  ]);

  expect(balances).toEqual([
    { currency: 'EUR', balance: 10_000 },
    { currency: 'GBP', balance: 500 },
  ]);
});
