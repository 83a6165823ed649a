import { showErrorToast } from '@/hooks/useOnlineWrite';
import { removePhoto } from '@/hooks/usePhotos';
import { i18n } from '@/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import type { Photo } from '@/sync/photoOverlay';

/** Ask the user, then delete an uploaded photo or discard an unsent one. */
export async function confirmPhotoRemoval(photo: Photo): Promise<void> {
  const action = photo.upload_state === 'uploaded' ? 'delete' : 'discard';
  const isConfirmed = await requestConfirmation({
    title: i18n.t(`photos.removal.${action}.title`),
    message: i18n.t(`photos.removal.${action}.message`),
    confirmLabel: i18n.t(`photos.removal.${action}.confirm`),
    isDestructive: true,
  });
  if (isConfirmed) {
    await removePhoto(photo).catch(showErrorToast);
  }
}
