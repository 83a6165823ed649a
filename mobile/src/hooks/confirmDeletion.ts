import { i18n } from '@/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';
import type { QueuedEntity, QueuedRecords } from '@/sync/entities';
import { enqueueDelete } from '@/sync/mutationQueue';

import { showErrorToast } from './useOnlineWrite';

export interface DeletionTexts {
  title: string;
  message: string;
  successMessage: string;
}

/** Ask for confirmation, queue the deletion, and resolve to whether it was queued. */
export async function confirmAndEnqueueDelete<Entity extends QueuedEntity>(
  entity: Entity,
  record: QueuedRecords[Entity],
  { title, message, successMessage }: DeletionTexts,
): Promise<boolean> {
  const confirmLabel = i18n.t('common.delete');
  if (!(await requestConfirmation({ title, message, confirmLabel, isDestructive: true }))) {
    return false;
  }
  try {
    await enqueueDelete(entity, record);
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  showToast({ message: successMessage });
  return true;
}
