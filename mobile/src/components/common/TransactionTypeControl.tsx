import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionType } from '@/api/generated/api.schemas';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

export interface TransactionTypeControlProps {
  value: TransactionType;
  onChange: (type: TransactionType) => void;
}

export function TransactionTypeControl(props: TransactionTypeControlProps): ReactNode {
  const { t } = useTranslation();
  const options = Object.values(TransactionType).map((type) => ({
    value: type,
    label: t(`common.types.${type}`),
  }));
  return <SegmentedControl {...props} label={t('common.type')} options={options} />;
}
