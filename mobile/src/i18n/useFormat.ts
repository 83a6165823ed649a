import { useTranslation } from 'react-i18next';

import type { Currency, Locale } from '@/api/generated/api.schemas';
import type { ClinicDate } from '@/utils/clinicTime';
import { type DateStyle, formatDate } from '@/utils/dateFormat';
import { formatMoney, type MinorUnits, type MoneyFormatOptions } from '@/utils/money';

export interface Format {
  locale: Locale;
  formatMoney: (amount: MinorUnits, currency: Currency, options?: MoneyFormatOptions) => string;
  formatDate: (date: ClinicDate, style: DateStyle) => string;
}

/** Formatters for the current language. */
export function useFormat(): Format {
  const locale = useTranslation().i18n.language as Locale;
  return {
    locale,
    formatMoney: (amount, currency, options) => formatMoney(amount, currency, locale, options),
    formatDate: (date, style) => formatDate(date, style, locale),
  };
}
