import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PaymentMethod } from '@/api/generated/api.schemas';
import { PAYMENT_METHOD_ICONS } from '@/components/common/PaymentMethodField';
import { Chip } from '@/components/ui/Chip';
import { IconCircle } from '@/components/ui/IconCircle';
import { OptionSheet } from '@/components/ui/OptionList';

import type { EntryFieldProps } from './entryValues';

export function EntryPaymentChip({ form: { control } }: EntryFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value, onChange } = useController({ control, name: 'payment_method' }).field;
  const label = t(`common.paymentMethods.${value}`);
  const options = Object.values(PaymentMethod).map((method) => ({
    value: method,
    label: t(`common.paymentMethods.${method}`),
    leading: <IconCircle icon={PAYMENT_METHOD_ICONS[method]} tone="blue" />,
  }));
  return (
    <>
      <Chip
        icon={PAYMENT_METHOD_ICONS[value]}
        label={label}
        aria-label={`${t('common.paymentMethod')}: ${label}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('common.paymentMethod')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
