import type { ReactNode } from 'react';

import type { Currency } from '@/api/generated/api.schemas';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CURRENCY_SYMBOLS, listSelectableCurrencies } from '@/utils/money';

export interface CurrencyFieldProps {
  label: string;
  hint?: string;
  /** Usually the clinic's enabled currencies. value is offered even if it is not one of them. */
  currencies: Currency[];
  value: Currency;
  onChange: (currency: Currency) => void;
  disabled?: boolean;
}

export function CurrencyField({ currencies, hint, ...props }: CurrencyFieldProps): ReactNode {
  const options = listSelectableCurrencies(currencies, props.value).map((currency) => ({
    value: currency,
    label: `${CURRENCY_SYMBOLS[currency]} ${currency}`,
  }));
  return (
    <Field label={props.label} hint={hint}>
      <SegmentedControl {...props} options={options} />
    </Field>
  );
}
