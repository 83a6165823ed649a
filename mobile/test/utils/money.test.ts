import { formatMoney, toDecimalString, toMinorUnits } from '@/utils/money';
import { sumByCurrency } from '@/utils/totals';

describe.each([
  ['0.01', 1],
  ['19.99', 1999],
  ['-0.50', -50],
  ['9999999999.99', 999_999_999_999],
])('%s', (decimal, minorUnits) => {
  it('converts to minor units', () => expect(toMinorUnits(decimal)).toBe(minorUnits));
  it('converts from minor units', () => expect(toDecimalString(minorUnits)).toBe(decimal));
});

it.each([
  [150_050, 'TRY', 'tr', {}, '₺1.500,50'],
  [150_000, 'TRY', 'en', {}, '₺1,500'],
  [-123_456_700, 'USD', 'en', {}, '−$1,234,567'],
  [240_000, 'EUR', 'en', { showPlusSign: true, showZeroDecimals: true }, '+€2,400.00'],
  [0, 'GBP', 'tr', { showPlusSign: true }, '£0'],
] as const)('formats %d %s in %s with %j as %s', (amount, currency, locale, options, expected) => {
  expect(formatMoney(amount, currency, locale, options)).toBe(expected);
});

it('totals each currency on its own', () => {
  const totals = sumByCurrency([
    { type: 'income', amount: '100.10', currency: 'EUR' },
    { type: 'expense', amount: '0.20', currency: 'EUR' },
    { type: 'expense', amount: '50.00', currency: 'USD' },
  ]);

  expect(totals).toEqual([
    { currency: 'EUR', income: 10_010, expense: 20, net: 9990 },
    { currency: 'USD', income: 0, expense: 5000, net: -5000 },
  ]);
});
