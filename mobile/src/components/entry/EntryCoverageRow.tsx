import Equal from 'lucide-react-native/icons/equal';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/api/generated/api.schemas';
import { CoverageEditor } from '@/components/charges/CoverageEditor';
import { DetailRow } from '@/components/ui/DetailRow';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/i18n/useFormat';
import { getInputTotal } from '@/utils/amountInput';

import { type EntryFieldProps, needsAppliedAmount } from './entryValues';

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
  const { value, onChange } = useController({
    control,
    name: 'applied_amount',
    rules: {
      validate: (covered, values) => covered > 0 || !needsAppliedAmount(values) || requiredMessage,
    },
  }).field;
  return (
    <>
      <DetailRow
        icon={Equal}
        label={t('charges.entry.coverage')}
        value={value > 0 ? formatMoney(value, chargeCurrency) : t('common.enterAmount')}
        onPress={() => setIsSheetOpen(true)}
      />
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
