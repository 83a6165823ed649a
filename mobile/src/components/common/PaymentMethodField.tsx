import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentMethod } from '@/api/generated/api.schemas';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, LucideIcon> = {
  cash: Banknote,
  card: CreditCard,
  transfer: Landmark,
};

export interface PaymentMethodFieldProps {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function PaymentMethodField(props: PaymentMethodFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = Object.values(PaymentMethod).map((method) => ({
    value: method,
    label: t(`common.paymentMethods.${method}`),
  }));
  return (
    <Field label={t('common.paymentMethod')}>
      <SegmentedControl {...props} label={t('common.paymentMethod')} options={options} />
    </Field>
  );
}
