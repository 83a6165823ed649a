import type { Currency, Locale } from '@/api/generated/api.schemas';

import {
  CURRENCY_SYMBOLS,
  formatMoney,
  localizeDecimal,
  type MinorUnits,
  MINUS_SIGN,
} from './money';

const MINOR_UNITS_PER_UNIT = 100;

const COMPACT_MAGNITUDES = [
  { unitCount: 1e9, suffixes: { en: 'bn', tr: ' Mr' } },
  { unitCount: 1e6, suffixes: { en: 'M', tr: ' Mn' } },
  { unitCount: 1e3, suffixes: { en: 'k', tr: ' B' } },
];

/** "-20.5" is "−20.5%" in English and "−%20,5" in Turkish. Null, a change from zero, is a dash. */
export function formatPercent(
  decimal: string | null,
  locale: Locale,
  { showPlusSign = false }: { showPlusSign?: boolean } = {},
): string {
  if (decimal === null) {
    return '—';
  }
  const digits = localizeDecimal(decimal.replace('-', ''), locale);
  const plusSign = showPlusSign && Number(decimal) > 0 ? '+' : '';
  const sign = Number(decimal) < 0 ? MINUS_SIGN : plusSign;
  return locale === 'tr' ? `${sign}%${digits}` : `${sign}${digits}%`;
}

/** Shorten a non-negative amount for a chart's axis: "€2.5k" in English, "€2,5 B" in Turkish. */
export function formatCompactMoney(amount: MinorUnits, currency: Currency, locale: Locale): string {
  const units = amount / MINOR_UNITS_PER_UNIT;
  const magnitude = COMPACT_MAGNITUDES.find(({ unitCount }) => units >= unitCount);
  if (!magnitude) {
    return formatMoney(amount, currency, locale);
  }
  const decimal = (units / magnitude.unitCount).toFixed(1).replace('.0', '');
  return CURRENCY_SYMBOLS[currency] + localizeDecimal(decimal, locale) + magnitude.suffixes[locale];
}
