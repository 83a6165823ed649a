import { isAxiosError } from 'axios';

import { i18n } from '@/i18n';
import { StorageWriteError } from '@/services/memberStorage';

import { ErrorCode, type ErrorResponse } from './generated/api.schemas';

/** Return the server's error body, or null if there is none, as with a proxy's error page. */
export function getErrorResponse(error: unknown): ErrorResponse | null {
  const body = isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : null;
}

export function getHttpStatus(error: unknown): number | null {
  return (isAxiosError(error) && error.response?.status) || null;
}

export function translateErrorCode(code: ErrorCode): string {
  // A newer server may send a code that this build does not know.
  const isKnown = Object.values(ErrorCode).includes(code);
  return i18n.t(`errors.codes.${isKnown ? code : 'internal_error'}`);
}

/** Describe any error in the user's words. */
export function translateError(error: unknown): string {
  if (error instanceof StorageWriteError) {
    return i18n.t('errors.storageWrite');
  }
  if (isAxiosError(error) && !error.response) {
    return i18n.t('errors.network');
  }
  return translateErrorCode(getErrorResponse(error)?.code ?? 'internal_error');
}
