import { formatCompactMoney, formatPercent } from '@/utils/numberFormat';

describe('formatPercent', () => {
  it.each([
    ['20.0', 'en', '20.0%'],
    ['20.0', 'tr', '%20,0'],
    ['-1250.5', 'en', '−1,250.5%'],
    ['-1250.5', 'tr', '−%1.250,5'],
    [null, 'en', '—'],
  ] as const)('formats %s in %s as %s', (decimal, locale, expected) => {
    expect(formatPercent(decimal, locale)).toBe(expected);
  });

  it.each([
    ['18.2', '+%18,2'],
    ['0.0', '%0,0'],
  ])('with showPlusSign, formats %s as %s', (decimal, expected) => {
    expect(formatPercent(decimal, 'tr', { showPlusSign: true })).toBe(expected);
  });
});

describe('formatCompactMoney', () => {
  it.each([
    [500_00, 'en', '€500'],
    [4_000_00, 'en', '€4k'],
    [4_000_00, 'tr', '€4 B'],
    [2_500_00, 'tr', '€2,5 B'],
    [100_000_00, 'en', '€100k'],
    [1_500_000_00, 'en', '€1.5M'],
    [10_000_000_000_00, 'tr', '€10 Mr'],
  ] as const)('formats %i minor units in %s as %s', (amount, locale, expected) => {
    expect(formatCompactMoney(amount, 'EUR', locale)).toBe(expected);
  });
});
