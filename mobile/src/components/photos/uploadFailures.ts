import { translateErrorCode } from '@/api/errors';
import { i18n } from '@/i18n';
import type { UploadFailure } from '@/sync/upload';

export function translateUploadFailure(failure: UploadFailure): string {
  return failure === 'network_error' || failure === 'file_unreadable' || failure === 'not_found'
    ? i18n.t(`photos.upload.failures.${failure}`)
    : translateErrorCode(failure);
}
