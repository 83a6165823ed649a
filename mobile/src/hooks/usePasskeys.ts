import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import {
  createAuthenticationOptions,
  createPasskey,
  createRegistrationOptions,
  deletePasskey,
  listPasskeys,
  verifyPasskey,
} from '@/api/generated/api';
import type { PasskeyRead } from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';
import { playSuccessHaptic } from '@/services/haptics';
import type { PasskeyFailure } from '@/services/passkeys';
import { getServices } from '@/services/registry';
import { runSystemPrompt } from '@/stores/appLock';
import { showToast } from '@/stores/toast';
import { closePasskeyOffer } from '@/sync/passkeyOffer';
import { signIn } from '@/sync/sessionLifecycle';

import { showErrorToast, useOnlineWrite } from './useOnlineWrite';

/** The outcome of the system's prompt. A failed request rejects instead. */
type PromptResult = 'succeeded' | PasskeyFailure;

async function enrollPasskey(id: string, writeOptions: AxiosRequestConfig): Promise<PromptResult> {
  const { passkeys, deviceName } = getServices();
  const options = await createRegistrationOptions();
  const credentialOrFailure = await runSystemPrompt(() =>
    passkeys.createCredential(options).catch(passkeys.classifyError),
  );
  if (typeof credentialOrFailure === 'string') {
    return credentialOrFailure;
  }
  await createPasskey({ id, name: deviceName, credential: credentialOrFailure }, writeOptions);
  return 'succeeded';
}

async function signInWithPasskey(): Promise<PromptResult> {
  const { passkeys, deviceName } = getServices();
  const options = await createAuthenticationOptions();
  const credentialOrFailure = await passkeys.getAssertion(options).catch(passkeys.classifyError);
  if (typeof credentialOrFailure === 'string') {
    return credentialOrFailure;
  }
  const tokens = await verifyPasskey({ credential: credentialOrFailure, device_name: deviceName });
  await signIn(tokens, 'passkey');
  return 'succeeded';
}

export function usePasskeys(): UseQueryResult<PasskeyRead[]> {
  // No live event announces a change made on another device.
  return useQuery({
    queryKey: ['passkeys'],
    queryFn: () => fetchAllPages(listPasskeys),
    staleTime: 0,
  });
}

/** addPasskey reports its outcome in a toast, unless the user cancelled. */
export function useAddPasskey(): { addPasskey: () => void; isPending: boolean } {
  const { t } = useTranslation();
  const { mutate, isPending } = useOnlineWrite('passkey', enrollPasskey);

  function handleResult(result: PromptResult): void {
    if (result === 'succeeded' || result === 'duplicate') {
      closePasskeyOffer();
    }
    if (result === 'succeeded') {
      playSuccessHaptic();
      showToast({ message: t('security.passkeys.added') });
    } else if (result !== 'cancelled') {
      showToast({ message: t(`security.passkeys.${result}`), isError: true });
    }
  }

  function addPasskey(): void {
    mutate(randomUUID(), { onSuccess: handleResult, onError: showErrorToast });
  }

  return { addPasskey, isPending };
}

export function useDeletePasskey(): UseMutationResult<void, Error, string> {
  return useOnlineWrite('passkey', deletePasskey);
}

export function usePasskeySignIn(): UseMutationResult<PromptResult, Error, void> {
  return useMutation({ mutationFn: signInWithPasskey });
}
