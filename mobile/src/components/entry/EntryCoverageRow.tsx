import { YStack } from '@tamagui/stacks';
import Equal from 'lucide-react-native/icons/equal';
import { type ReactNode, useImperativeHandle, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/api/generated/api.schemas';
import { CoverageEditor } from '@/components/charges/CoverageEditor';
import { DetailRow } from '@/components/ui/DetailRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { getInputTotal } from '@/utils/amountInput';

import { type EntryFieldProps, type EntryValues, needsAppliedAmount } from './entryValues';

function isCoverageMissing(values: EntryValues): boolean {
  const hasAmount = getInputTotal(values.amount) > 0;
  return hasAmount && needsAppliedAmount(values) && values.applied_amount === 0;
}

export interface EntryCoverageRowProps extends EntryFieldProps {
  chargeCurrency: Currency;
}

export function EntryCoverageRow({
  form: { control },
  chargeCurrency,
}: EntryCoverageRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [amount, currency] = useWatch({ control, name: ['amount', 'currency'] });
  const requiredMessage = t('charges.entry.coverageRequired', { currency: chargeCurrency });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'applied_amount',
    rules: { validate: (_value, values) => !isCoverageMissing(values) || requiredMessage },
  });

  // A failed submit focuses the invalid field, so Save asks for the missing amount.
  useImperativeHandle(ref, () => ({ focus: () => setIsSheetOpen(true) }), []);

  return (
    <>
      <DetailRow
        icon={Equal}
        label={t('charges.entry.coverage')}
        value={value > 0 ? formatMoney(value, chargeCurrency) : t('common.enterAmount')}
        onPress={() => setIsSheetOpen(true)}
      />
      {error && (
        <YStack marginTop={-8} paddingHorizontal="lg" paddingBottom="md">
          <Text role="alert" variant="caption" color="red" align="right">
            {error.message}
          </Text>
        </YStack>
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('charges.entry.coverageTitle', { currency: chargeCurrency })}
      >
        <CoverageEditor
          paymentAmount={formatMoney(getInputTotal(amount), currency)}
          currency={chargeCurrency}
          value={value}
          onChange={onChange}
          onDone={() => setIsSheetOpen(false)}
        />
      </Sheet>
    </>
  );
}
