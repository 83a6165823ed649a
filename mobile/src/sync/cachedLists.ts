import { queryClient } from '@/api/queryClient';

/** Apply a stored write to the cached list, so that it shows before the refetch completes. */
export async function updateCachedList<Row>(
  root: 'members' | 'recurringRules' | 'shortcuts',
  applyWrite: (rows: Row[]) => Row[],
): Promise<void> {
  // A request that started before the write would overwrite the result.
  await queryClient.cancelQueries({ queryKey: [root] });
  queryClient.setQueryData<Row[]>([root], (rows) => rows && applyWrite(rows));
}
