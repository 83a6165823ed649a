import type { TransactionRead } from '@/api/generated/api.schemas';
import { toEpochMs } from '@/utils/clinicTime';

import type { Snapshot } from './snapshot';

type TransactionList = Snapshot<TransactionRead[]>;

function isInsideTimeSpan(row: TransactionRead, { value: rows }: TransactionList): boolean {
  const epochMs = toEpochMs(row.occurred_at);
  return (
    rows.length > 0 &&
    epochMs < toEpochMs(rows[0].occurred_at) &&
    epochMs > toEpochMs(rows[rows.length - 1].occurred_at)
  );
}

/**
 * Combine unfiltered, newest-first lists that were fetched at different times. A list holds every
 * row inside its time span, so a row there that only an older list has was deleted or moved.
 */
export function mergeTransactionLists(lists: TransactionList[]): TransactionList {
  const oldestFirst = [...lists].sort((left, right) => left.requestedAt - right.requestedAt);
  let rows: TransactionRead[] = [];
  for (const list of oldestFirst) {
    const listedIds = new Set(list.value.map(({ id }) => id));
    const otherRows = rows.filter((row) => !listedIds.has(row.id) && !isInsideTimeSpan(row, list));
    rows = [...list.value, ...otherRows];
  }
  return { value: rows, requestedAt: oldestFirst[0]?.requestedAt ?? 0 };
}
