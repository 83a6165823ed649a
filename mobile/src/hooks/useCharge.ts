import { getCharge } from '@/api/generated/api';
import type { ChargeRead } from '@/api/generated/api.schemas';
import { excludeDeleting } from '@/sync/overlay';

import { useQueuedPayments } from './useCharges';
import { type RecordResult, useRecord } from './useRecord';

export function useCharge(chargeId: string): RecordResult<ChargeRead> {
  const result = useRecord('charge', chargeId, getCharge);
  const [charge] = useQueuedPayments(
    excludeDeleting(result.record ? [result.record] : []),
    result.requestedAt,
  );
  return { ...result, record: charge };
}
