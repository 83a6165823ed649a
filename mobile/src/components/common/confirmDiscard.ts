import { i18n } from '@/i18n';
import { requestConfirmation } from '@/stores/confirmation';

/** Resolves to whether the user agrees to lose a form's unsaved input. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
  });
}
