import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Currency, CurrencyReport } from '@/api/generated/api.schemas';
import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/i18n/useFormat';
import { space } from '@/theme/metrics';
import { splitIntoChunks } from '@/utils/arrays';
import { toMinorUnits } from '@/utils/money';

const GAP = 6;
const BORDER_WIDTH = 2;
// With less room per character, an amount would shrink until it is hard to read.
const MIN_CHARACTER_WIDTH = 8;

export interface CurrencyCardsProps {
  reports: CurrencyReport[];
  selectedCurrency: Currency;
  onSelect: (currency: Currency) => void;
}

/** Every currency's net, in one row, or in two columns if the amounts are too long for that. */
export function CurrencyCards({
  reports,
  selectedCurrency,
  onSelect,
}: CurrencyCardsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const cards = reports.map(({ currency, net }) => ({
    currency,
    netText: formatMoney(toMinorUnits(net), currency),
  }));
  const maxTextLength = Math.max(...cards.map(({ netText }) => netText.length));
  const minCardWidth =
    maxTextLength * MIN_CHARACTER_WIDTH * fontScale + 2 * (space.sm + BORDER_WIDTH);
  const fitsInOneRow = cards.length * (minCardWidth + GAP) - GAP <= width - 2 * space.lg;

  return (
    <YStack role="radiogroup" aria-label={t('common.currency')} gap={GAP}>
      {splitIntoChunks(cards, fitsInOneRow ? cards.length : 2).map((row) => (
        <XStack key={row[0].currency} gap={GAP}>
          {row.map(({ currency, netText }) => (
            <Touchable
              key={currency}
              role="radio"
              aria-checked={currency === selectedCurrency}
              onPress={() => onSelect(currency)}
              flex={1}
              padding="sm"
              borderWidth={BORDER_WIDTH}
              borderColor={currency === selectedCurrency ? 'primary' : 'card'}
              borderRadius="tile"
              backgroundColor="card"
            >
              <Text variant="label" color="textSecondary" numberOfLines={1}>
                {t('reports.currencyNet', { currency })}
              </Text>
              <FittedText weight="semibold">{netText}</FittedText>
            </Touchable>
          ))}
        </XStack>
      ))}
    </YStack>
  );
}
