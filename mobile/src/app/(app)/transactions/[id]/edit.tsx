import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { EntryForm } from '@/components/entry/EntryForm';
import { toEntryValues } from '@/components/entry/entryValues';
import { useInitialValue } from '@/hooks/useInitialValue';
import { useTransaction } from '@/hooks/useTransactions';
import { enqueueUpdate } from '@/sync/mutationQueue';

export default function EditTransactionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, query } = useTransaction(id);
  const transaction = useInitialValue(record);
  if (!transaction) {
    return <RecordFallbackScreen query={query} />;
  }
  return (
    <EntryForm
      transactionId={id}
      photoCount={transaction.photo_count}
      initialValues={toEntryValues(transaction)}
      onSave={(fields) => enqueueUpdate('transaction', transaction, fields)}
    />
  );
}
