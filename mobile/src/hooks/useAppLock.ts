import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { getServices } from '@/services/registry';
import { runSystemPrompt, unlockApp } from '@/stores/appLock';
import { saveLockTimeout } from '@/sync/appLock';

import { showErrorToast } from './useOnlineWrite';

const DEFAULT_TIMEOUT_MINUTES = 1;

/** `unavailable` means that the phone has no screen lock. */
export type VerificationResult = 'verified' | 'refused' | 'unavailable';

async function verifyUser(promptMessage: string): Promise<VerificationResult> {
  const { biometrics } = getServices();
  if (!(await biometrics.isAvailable())) {
    return 'unavailable';
  }
  const texts = { promptMessage, cancelLabel: i18n.t('common.cancel') };
  return (await runSystemPrompt(() => biometrics.verifyUser(texts))) ? 'verified' : 'refused';
}

async function requestUnlock(): Promise<VerificationResult> {
  const result = await verifyUser(i18n.t('security.lock.unlockPrompt'));
  if (result === 'verified') {
    unlockApp();
  }
  return result;
}

async function setLockEnabled(isEnabled: boolean): Promise<VerificationResult> {
  const result = await verifyUser(i18n.t('security.lock.confirmPrompt'));
  // Without a screen lock the app lock cannot be opened, so turning it off must stay possible.
  if (result === 'verified' || (result === 'unavailable' && !isEnabled)) {
    await saveLockTimeout(isEnabled ? DEFAULT_TIMEOUT_MINUTES : null);
  }
  return result;
}

export function useUnlock(): UseMutationResult<VerificationResult, Error, void> {
  return useMutation({ mutationFn: requestUnlock });
}

export function useSetLockEnabled(): UseMutationResult<VerificationResult, Error, boolean> {
  return useMutation({
    mutationFn: setLockEnabled,
    onError: (error: Error) => showErrorToast(error),
  });
}
