import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentMethod, TransactionType } from '@/api/generated/api.schemas';
import { MemberFilterChip } from '@/components/common/MemberFilterChip';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { OptionFilterChip } from '@/components/ui/FilterChip';
import { CURRENCIES } from '@/utils/money';
import type { TransactionFilters } from '@/utils/transactionFilters';

import { DateFilterChip } from './DateFilterChip';

/** The filters that each chip controls, in the default order of the chips. */
const CHIP_FILTERS = {
  operation_label: ['operation_label'],
  patient_id: ['patient_id'],
  charge_id: ['charge_id'],
  recurring_rule_id: ['recurring_rule_id'],
  date: ['start_date', 'end_date'],
  type: ['type'],
  currency: ['currency'],
  payment_method: ['payment_method'],
  member: ['created_by', 'automatic'],
} as const;

type ChipName = keyof typeof CHIP_FILTERS;

function listActiveChipsFirst(filters: TransactionFilters): ChipName[] {
  const names = Object.keys(CHIP_FILTERS) as ChipName[];
  const activeNames = names.filter((name) =>
    CHIP_FILTERS[name].some((filter) => filters[filter] !== undefined),
  );
  return [...new Set([...activeNames, ...names])];
}

export interface TransactionFilterChipsProps {
  filters: TransactionFilters;
  onChange: (changes: TransactionFilters) => void;
}

export function TransactionFilterChips({
  filters,
  onChange,
}: TransactionFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  // The order is fixed at first render, so that a chip never moves after it is pressed.
  const [chipNames] = useState(() => listActiveChipsFirst(filters));

  function renderChip(name: ChipName): ReactElement | null {
    switch (name) {
      case 'date':
        return <DateFilterChip key={name} value={filters} onChange={onChange} />;
      case 'type':
        return (
          <OptionFilterChip
            key={name}
            title={t('common.type')}
            anyLabel={t('transactions.filters.anyType')}
            options={Object.values(TransactionType).map((value) => ({
              value,
              label: t(`common.types.${value}`),
            }))}
            value={filters.type}
            onChange={(type) => onChange({ type })}
          />
        );
      case 'currency':
        return (
          <OptionFilterChip
            key={name}
            title={t('common.currency')}
            anyLabel={t('transactions.filters.anyCurrency')}
            options={CURRENCIES.map((value) => ({
              value,
              label: value,
              description: t(`common.currencies.${value}`),
            }))}
            value={filters.currency}
            onChange={(currency) => onChange({ currency })}
          />
        );
      case 'payment_method':
        return (
          <OptionFilterChip
            key={name}
            title={t('common.paymentMethod')}
            anyLabel={t('transactions.filters.anyPaymentMethod')}
            options={Object.values(PaymentMethod).map((value) => ({
              value,
              label: t(`common.paymentMethods.${value}`),
            }))}
            value={filters.payment_method}
            onChange={(method) => onChange({ payment_method: method })}
          />
        );
      case 'member':
        return (
          <MemberFilterChip
            key={name}
            memberId={filters.created_by}
            automatic={filters.automatic}
            onChange={(memberId, automatic) => onChange({ created_by: memberId, automatic })}
          />
        );
      default: {
        // Only a link from another screen sets these filters. Their chips remove them.
        const label =
          (name === 'operation_label' && filters.operation_label) ||
          t(`transactions.filters.linked.${name}`);
        return filters[name] === undefined ? null : (
          <Chip
            key={name}
            isSelected
            label={label}
            aria-label={t('transactions.filters.remove', { label })}
            trailingIcon={X}
            onPress={() => onChange({ [name]: undefined })}
          />
        );
      }
    }
  }

  return <ChipRow>{chipNames.map(renderChip)}</ChipRow>;
}
