import { MemberStorage } from '@/services/memberStorage';
import { type CurrencyTotals, sumByCurrency } from '@/utils/totals';

import { filterByEntity, isUnsent } from './mutation';
import { mutationQueue } from './mutationQueue';
import { applyOverlay, excludeDeleting } from './overlay';
import { isUnsentUpload } from './upload';
import { uploadQueue } from './uploadQueue';

export interface UnsentSummary {
  entryCount: number;
  /** Of the transactions that the server does not have. */
  totals: CurrencyTotals[];
}

/** Summarize the queues of every member of this phone. It reveals no name and no text. */
export async function summarizeStoredQueues(): Promise<UnsentSummary> {
  const storages = await Promise.all(
    (await MemberStorage.listStorageIds()).map(MemberStorage.open),
  );
  const queues = await Promise.all(storages.map((storage) => mutationQueue.readItems(storage)));
  const mutations = queues.flat().filter(isUnsent);
  const uploads = await Promise.all(storages.map((storage) => uploadQueue.readItems(storage)));
  const createdIds = new Set(
    mutations.filter(({ action }) => action === 'create').map(({ record }) => record.id),
  );
  const transactions = excludeDeleting(
    applyOverlay([], 0, filterByEntity(mutations, 'transaction')),
  );
  return {
    entryCount: mutations.length + uploads.flat().filter(isUnsentUpload).length,
    totals: sumByCurrency(transactions.filter(({ id }) => createdIds.has(id))),
  };
}
