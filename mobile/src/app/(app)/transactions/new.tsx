import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { TransactionType } from '@/api/generated/api.schemas';
import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { EntryForm } from '@/components/entry/EntryForm';
import {
  buildEmptyValues,
  type EntryValues,
  getChargeOperation,
  getChargeValues,
  getShortcutValues,
} from '@/components/entry/entryValues';
import { useCharge } from '@/hooks/useCharge';
import { useInitialValue } from '@/hooks/useInitialValue';
import { useMe } from '@/hooks/useMe';
import { useShortcut } from '@/hooks/useShortcuts';
import { useCreateTransaction } from '@/hooks/useTransactionWrites';
import { createAmountInput } from '@/utils/amountInput';
import { toMinorUnits } from '@/utils/money';

type Params = {
  shortcutId?: string;
  patientId?: string;
  patientName?: string;
  chargeId?: string;
  type?: TransactionType;
};

function NewEntryForm({ prefilledValues }: { prefilledValues: Partial<EntryValues> }): ReactNode {
  const { clinic } = useMe();
  const createTransaction = useCreateTransaction();
  const [transactionId] = useState(randomUUID);
  return (
    <EntryForm
      transactionId={transactionId}
      initialValues={{ ...buildEmptyValues(clinic.default_currency), ...prefilledValues }}
      onSave={(fields) => createTransaction(transactionId, fields)}
    />
  );
}

/** Prefills what is left to pay, or for a refund what was overpaid. */
function ChargeEntryForm({
  chargeId,
  patientName,
  type = 'income',
}: Params & { chargeId: string }): ReactNode {
  const { record, query } = useCharge(chargeId);
  const charge = useInitialValue(record);
  if (!charge) {
    return <RecordFallbackScreen query={query} />;
  }
  const balance = toMinorUnits(charge.balance);
  return (
    <NewEntryForm
      prefilledValues={{
        ...getChargeValues(charge),
        ...getChargeOperation(charge),
        type,
        amount: createAmountInput(Math.max(type === 'income' ? balance : -balance, 0)),
        currency: charge.currency,
        patient_id: charge.patient_id,
        patient_name: patientName ?? null,
      }}
    />
  );
}

export default function NewTransactionScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const shortcut = useShortcut(params.shortcutId);
  if (params.chargeId) {
    return <ChargeEntryForm {...params} chargeId={params.chargeId} />;
  }
  return (
    <NewEntryForm
      prefilledValues={{
        ...(shortcut && getShortcutValues(shortcut)),
        patient_id: params.patientId ?? null,
        patient_name: params.patientName ?? null,
      }}
    />
  );
}
