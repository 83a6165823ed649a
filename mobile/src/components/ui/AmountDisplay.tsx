import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/api/generated/api.schemas';
import { useFormat } from '@/i18n/useFormat';
import type { ColorName } from '@/theme/colors';
import { type AmountInput, getInputTotal } from '@/utils/amountInput';
import { CURRENCY_SYMBOLS, localizeDecimal } from '@/utils/money';

import { FittedText } from './FittedText';
import { Text } from './Text';

export interface AmountDisplayProps {
  input: AmountInput;
  currency: Currency;
  color?: ColorName;
  error?: string;
}

/** The large amount above a Keypad. While a sum is typed, its terms appear above the total. */
export function AmountDisplay({
  input,
  currency,
  color = 'text',
  error,
}: AmountDisplayProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatMoney } = useFormat();
  const total = getInputTotal(input);
  const isSum = input.addends.length > 0;
  const typedTerm = CURRENCY_SYMBOLS[currency] + localizeDecimal(input.currentTerm || '0', locale);
  const terms = [
    ...input.addends.map((addend) => formatMoney(addend, currency)),
    input.currentTerm ? typedTerm : '',
  ];
  const amountText = isSum ? formatMoney(total, currency) : typedTerm;
  return (
    <YStack flex={1}>
      {isSum && (
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          numberOfLines={1}
          ellipsizeMode="head"
        >
          {terms.join(' + ')}
        </Text>
      )}
      <YStack
        accessible
        role="status"
        aria-label={t('common.amount')}
        aria-valuetext={amountText}
        aria-live="polite"
      >
        <FittedText variant="display" align="right" color={total > 0 ? color : 'textSecondary'}>
          {amountText}
        </FittedText>
      </YStack>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="red" align="right">
          {error}
        </Text>
      )}
    </YStack>
  );
}
