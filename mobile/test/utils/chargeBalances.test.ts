import { applyPayments, isLikelyPaymentOf, sumBalancesDue } from '@/utils/chargeBalances';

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

it.each([
  ['any payment before the first applied one', { payments: {} }, null, true],
  ['a payment from the same shortcut', { shortcut_id: 'surgery' }, 'surgery', true],
  ['a payment from another shortcut', { shortcut_id: 'surgery' }, 'care-kit', false],
  ['a payment without a shortcut', { shortcut_id: null }, null, false],
  ['a payment after settlement', { shortcut_id: 'surgery', balance: '0.00' }, 'surgery', false],
])('decides whether to suggest %s', (_name, chargeFields, shortcutId, expected) => {
  const payment = buildTransaction({ shortcut_id: shortcutId });

  expect(isLikelyPaymentOf({ ...charge, ...chargeFields }, payment)).toBe(expected);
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
