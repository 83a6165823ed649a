import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { ChargeRead } from '@/api/generated/api.schemas';
import { ChargeForm } from '@/components/charges/ChargeForm';
import { useMe } from '@/hooks/useMe';
import { enqueueCreate } from '@/sync/mutationQueue';

export default function NewChargeScreen(): ReactNode {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const { member, clinic } = useMe();
  const [emptyCharge] = useState((): ChargeRead => ({
    id: randomUUID(),
    patient_id: patientId,
    label: '',
    amount: '0.00',
    currency: clinic.default_currency,
    shortcut_id: null,
    note: null,
    paid_amount: '0.00',
    balance: '0.00',
    payments: {},
    photo_count: 0,
    created_by: member.id,
    created_at: new Date().toISOString(),
  }));
  return (
    <ChargeForm isNew charge={emptyCharge} onSave={(charge) => enqueueCreate('charge', charge)} />
  );
}
