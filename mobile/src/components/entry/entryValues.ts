import type { UseFormReturn } from 'react-hook-form';

import type {
  ChargeRead,
  Currency,
  ShortcutRead,
  TransactionRead,
} from '@/api/generated/api.schemas';
import type { EditableTransactionFields } from '@/hooks/useTransactionWrites';
import type { PhotoDraft } from '@/sync/upload';
import { type AmountInput, createAmountInput, getInputTotal } from '@/utils/amountInput';
import { type MinorUnits, toDecimalString, toMinorUnits } from '@/utils/money';
import { listChangedFields, pickFields } from '@/utils/objects';
import { trimToNull } from '@/utils/text';

export interface EntryValues extends Omit<
  EditableTransactionFields,
  'amount' | 'applied_amount' | 'occurred_at'
> {
  amount: AmountInput;
  applied_amount: MinorUnits;
  /** Null means the moment of saving. */
  occurred_at: string | null;
  operation_label: string;
  note: string;
  photos: PhotoDraft[];
  /** Null without a charge, or while a charge in another currency has not loaded. */
  chargeCurrency: Currency | null;
  /** True once charge_id is the user's decision, which no suggestion may replace. */
  isChargeChosen: boolean;
}

/** Each part of the form subscribes to its own fields, so a key press re-renders only the amount. */
export interface EntryFieldProps {
  form: UseFormReturn<EntryValues>;
}

export const NO_CHARGE = {
  charge_id: null,
  chargeCurrency: null,
  isChargeChosen: false,
  applied_amount: 0,
};

export function buildEmptyValues(currency: Currency): EntryValues {
  return {
    ...NO_CHARGE,
    type: 'income',
    amount: createAmountInput(0),
    currency,
    payment_method: 'cash',
    occurred_at: null,
    operation_label: '',
    note: '',
    photos: [],
    admin_only: false,
    shortcut_id: null,
    patient_id: null,
    patient_name: null,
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

export function getChargeValues(charge: ChargeRead): Partial<EntryValues> {
  return {
    charge_id: charge.id,
    chargeCurrency: charge.currency,
    isChargeChosen: true,
    applied_amount: 0,
  };
}

export function getChargeOperation(charge: ChargeRead): Partial<EntryValues> {
  return { operation_label: charge.label, shortcut_id: charge.shortcut_id };
}

export function needsAppliedAmount({ charge_id, chargeCurrency, currency }: EntryValues): boolean {
  return charge_id !== null && chargeCurrency !== currency;
}

export function toEntryValues(transaction: TransactionRead): EntryValues {
  const emptyValues = buildEmptyValues(transaction.currency);
  const isInChargeCurrency = transaction.charge_id !== null && transaction.applied_amount === null;
  return {
    ...emptyValues,
    ...pickFields(transaction, Object.keys(emptyValues)),
    amount: createAmountInput(toMinorUnits(transaction.amount)),
    applied_amount: toMinorUnits(transaction.applied_amount ?? '0'),
    operation_label: transaction.operation_label ?? '',
    note: transaction.note ?? '',
    chargeCurrency: isInChargeCurrency ? transaction.currency : null,
    isChargeChosen: true,
  };
}

export function toTransactionFields(values: EntryValues): EditableTransactionFields {
  const { photos, chargeCurrency, isChargeChosen, ...fields } = values;
  const hasAppliedAmount = needsAppliedAmount(values) && values.applied_amount > 0;
  return {
    ...fields,
    amount: toDecimalString(getInputTotal(values.amount)),
    applied_amount: hasAppliedAmount ? toDecimalString(values.applied_amount) : null,
    occurred_at: values.occurred_at ?? new Date().toISOString(),
    operation_label: trimToNull(values.operation_label),
    note: trimToNull(values.note),
  };
}

/** Return the resets that changedFields cause, so that no stale charge or coverage is saved. */
function getDependentResets(changedFields: string[]): Partial<EntryValues> {
  if (changedFields.includes('type') || changedFields.includes('patient_id')) {
    return NO_CHARGE;
  }
  if (changedFields.includes('amount') || changedFields.includes('currency')) {
    return { applied_amount: 0 };
  }
  return {};
}

export function setEntryValues(
  form: UseFormReturn<EntryValues>,
  values: Partial<EntryValues>,
): void {
  const resets = getDependentResets(listChangedFields(form.getValues(), values));
  form.clearErrors();
  for (const [name, value] of Object.entries({ ...resets, ...values })) {
    form.setValue(name as keyof EntryValues, value, {
      shouldDirty: true,
      shouldValidate: name === 'occurred_at',
    });
  }
}
