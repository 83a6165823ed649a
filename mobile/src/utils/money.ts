import { Currency, type Locale, type TransactionType } from '@/api/generated/api.schemas';

/** An integer number of kuruş, cents or pence. */
export type MinorUnits = number;

export const MAX_AMOUNT: MinorUnits = 999_999_999_999;
export const CURRENCIES: Currency[] = Object.values(Currency);
export const CURRENCY_SYMBOLS: Record<Currency, string> = {
  TRY: '₺',
  EUR: '€',
  USD: '$',
  GBP: '£',
};
export const MINUS_SIGN = '−';

// Hermes implements Intl.NumberFormat differently on iOS and Android, so it is not used.
export const NUMBER_SEPARATORS: Record<Locale, { group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  tr: { group: '.', decimal: ',' },
};

/** Convert the API's decimal string, such as "-1500.50". */
export function toMinorUnits(decimal: string): MinorUnits {
  const [whole, fraction = ''] = decimal.split('.');
  return Number(whole + fraction.padEnd(2, '0'));
}

export function toDecimalString(amount: MinorUnits): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Localize an unsigned decimal string, keeping its decimals as they are: "1500.5" → "1.500,5". */
export function localizeDecimal(decimal: string, locale: Locale): string {
  const separators = NUMBER_SEPARATORS[locale];
  const [whole, ...fraction] = decimal.split('.');
  const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, separators.group);
  return [groupedWhole, ...fraction].join(separators.decimal);
}

export interface MoneyFormatOptions {
  showPlusSign?: boolean;
  showZeroDecimals?: boolean;
}

export function formatMoney(
  amount: MinorUnits,
  currency: Currency,
  locale: Locale,
  { showPlusSign = false, showZeroDecimals = false }: MoneyFormatOptions = {},
): string {
  const decimal = toDecimalString(Math.abs(amount));
  const digits = localizeDecimal(showZeroDecimals ? decimal : decimal.replace('.00', ''), locale);
  const plusSign = showPlusSign && amount > 0 ? '+' : '';
  return `${amount < 0 ? MINUS_SIGN : plusSign}${CURRENCY_SYMBOLS[currency]}${digits}`;
}

/** Return the amount of a transaction, shortcut or rule: negative for an expense. */
export function getSignedAmount({
  type,
  amount,
}: {
  type: TransactionType;
  amount: string;
}): MinorUnits {
  return type === 'expense' ? -toMinorUnits(amount) : toMinorUnits(amount);
}

/** A disabled currency leaves the pickers, except for a record that already has it. */
export function listSelectableCurrencies(enabled: Currency[], selected: Currency): Currency[] {
  return CURRENCIES.filter((currency) => currency === selected || enabled.includes(currency));
}
