import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/api/generated/api.schemas';
import { CurrencyField } from '@/components/common/CurrencyField';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Circle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { EditableClinicFields } from '@/hooks/useClinic';
import { CURRENCIES, CURRENCY_SYMBOLS } from '@/utils/money';

export interface ClinicCurrencyFieldsProps {
  control: Control<EditableClinicFields>;
}

/** The default currency has no switch, so it is always one of the enabled ones. */
export function ClinicCurrencyFields({ control }: ClinicCurrencyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field: enabled } = useController({ control, name: 'enabled_currencies' });
  const { field: defaultCurrency } = useController({ control, name: 'default_currency' });

  function setCurrencyEnabled(changedCurrency: Currency, isEnabled: boolean): void {
    enabled.onChange(
      CURRENCIES.filter((currency) =>
        currency === changedCurrency ? isEnabled : enabled.value.includes(currency),
      ),
    );
  }

  function renderCurrency(currency: Currency): ReactNode {
    const rowProps = {
      title: t(`common.currencies.${currency}`),
      leading: (
        <Circle aria-hidden width={32} height={32} backgroundColor="blueTint">
          <Text weight="semibold" color="blue" allowFontScaling={false}>
            {CURRENCY_SYMBOLS[currency]}
          </Text>
        </Circle>
      ),
    };
    return currency === defaultCurrency.value ? (
      <Row
        key={currency}
        {...rowProps}
        trailing={<Badge label={t('more.clinic.defaultBadge')} tone="blue" />}
      />
    ) : (
      <SwitchRow
        key={currency}
        {...rowProps}
        value={enabled.value.includes(currency)}
        onChange={(isEnabled) => setCurrencyEnabled(currency, isEnabled)}
      />
    );
  }

  return (
    <>
      <Field label={t('more.clinic.currencies')} hint={t('more.clinic.currenciesHint')}>
        <RowGroup>{CURRENCIES.map(renderCurrency)}</RowGroup>
      </Field>
      <CurrencyField
        label={t('common.defaultCurrency')}
        hint={t('more.clinic.defaultCurrencyHint')}
        currencies={enabled.value}
        value={defaultCurrency.value}
        onChange={defaultCurrency.onChange}
      />
    </>
  );
}
