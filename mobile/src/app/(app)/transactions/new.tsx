import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { EntryForm } from '@/components/entry/EntryForm';
import { buildEmptyValues, getShortcutValues } from '@/components/entry/entryValues';
import { useMe } from '@/hooks/useMe';
import { useShortcut } from '@/hooks/useShortcuts';
import { useCreateTransaction } from '@/hooks/useTransactionWrites';

export default function NewTransactionScreen(): ReactNode {
  const { shortcutId } = useLocalSearchParams<{ shortcutId?: string }>();
  const { clinic } = useMe();
  const shortcut = useShortcut(shortcutId);
  const createTransaction = useCreateTransaction();
  const [transactionId] = useState(randomUUID);
  const initialValues = {
    ...buildEmptyValues(clinic.default_currency),
    ...(shortcut && getShortcutValues(shortcut)),
  };
  return (
    <EntryForm
      initialValues={initialValues}
      onSave={(fields) => createTransaction(transactionId, fields)}
    />
  );
}
