import { queryClient } from '@/api/queryClient';

type ListRoot = 'members' | 'recurringRules' | 'shortcuts';

/** Apply a stored write to the cached list, so that it shows before the refetch completes. */
export async function updateCachedList<Row>(
  root: ListRoot,
  applyWrite: (rows: Row[]) => Row[],
): Promise<void> {
  // A request that started before the write would overwrite the result.
  await queryClient.cancelQueries({ queryKey: [root] });
  queryClient.setQueryData<Row[]>([root], (rows) => rows && applyWrite(rows));
}

/** Replace or append the row that a write returned. */
export async function cacheStoredRow(root: ListRoot, storedRow: { id: string }): Promise<void> {
  // The response to a replayed write is empty. The refetch then brings the row.
  if (storedRow) {
    await updateCachedList<{ id: string }>(root, (rows) =>
      rows.some(({ id }) => id === storedRow.id)
        ? rows.map((row) => (row.id === storedRow.id ? storedRow : row))
        : [...rows, storedRow],
    );
  }
}

export function removeCachedRow(root: ListRoot, rowId: string): Promise<void> {
  return updateCachedList<{ id: string }>(root, (rows) => rows.filter(({ id }) => id !== rowId));
}
