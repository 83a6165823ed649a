import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChargeForm } from '@/components/charges/ChargeForm';
import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { useCharge } from '@/hooks/useCharge';
import { useInitialValue } from '@/hooks/useInitialValue';
import { enqueueUpdate } from '@/sync/mutationQueue';

export default function EditChargeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, query } = useCharge(id);
  const charge = useInitialValue(record);
  if (!charge) {
    return <RecordFallbackScreen query={query} />;
  }
  return (
    <ChargeForm
      isNew={false}
      charge={charge}
      onSave={(editedCharge) => enqueueUpdate('charge', charge, editedCharge)}
    />
  );
}
