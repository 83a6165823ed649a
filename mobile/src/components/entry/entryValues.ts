import type { UseFormReturn } from 'react-hook-form';

import type { Currency, ShortcutRead, TransactionRead } from '@/api/generated/api.schemas';
import type { EditableTransactionFields } from '@/hooks/useTransactionWrites';
import { type AmountInput, createAmountInput, getInputTotal } from '@/utils/amountInput';
import { toDecimalString, toMinorUnits } from '@/utils/money';
import { pickFields } from '@/utils/objects';
import { trimToNull } from '@/utils/text';

export interface EntryValues extends Omit<EditableTransactionFields, 'amount' | 'occurred_at'> {
  amount: AmountInput;
  /** Null means the moment of saving. */
  occurred_at: string | null;
  operation_label: string;
  note: string;
}

/** Each part of the form subscribes to its own fields, so a key press re-renders only the amount. */
export interface EntryFieldProps {
  form: UseFormReturn<EntryValues>;
}

export function buildEmptyValues(currency: Currency): EntryValues {
  return {
    type: 'income',
    amount: createAmountInput(0),
    currency,
    payment_method: 'cash',
    occurred_at: null,
    operation_label: '',
    note: '',
    admin_only: false,
    shortcut_id: null,
    patient_id: null,
    patient_name: null,
    charge_id: null,
    applied_amount: null,
  };
}

export function getShortcutValues(shortcut: ShortcutRead): Partial<EntryValues> {
  return {
    shortcut_id: shortcut.id,
    operation_label: shortcut.label,
    type: shortcut.type,
    amount: createAmountInput(toMinorUnits(shortcut.amount)),
    currency: shortcut.currency,
    payment_method: shortcut.payment_method,
  };
}

export function toEntryValues(transaction: TransactionRead): EntryValues {
  const emptyValues = buildEmptyValues(transaction.currency);
  return {
    ...emptyValues,
    ...pickFields(transaction, Object.keys(emptyValues)),
    amount: createAmountInput(toMinorUnits(transaction.amount)),
    operation_label: transaction.operation_label ?? '',
    note: transaction.note ?? '',
  };
}

export function toTransactionFields(values: EntryValues): EditableTransactionFields {
  return {
    ...values,
    amount: toDecimalString(getInputTotal(values.amount)),
    occurred_at: values.occurred_at ?? new Date().toISOString(),
    operation_label: trimToNull(values.operation_label),
    note: trimToNull(values.note),
  };
}

export function setEntryValues(
  form: UseFormReturn<EntryValues>,
  values: Partial<EntryValues>,
): void {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name as keyof EntryValues, value, { shouldDirty: true, shouldValidate: true });
  }
}
