import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { registerClinic, requestCode, verifyCode } from '@/api/generated/api';
import type { ClinicRegistration, TokenPair } from '@/api/generated/api.schemas';
import { useFormat } from '@/i18n/useFormat';
import { getServices } from '@/services/registry';
import { signIn } from '@/sync/sessionLifecycle';

export type RegistrationDetails = Pick<
  ClinicRegistration,
  'id' | 'name' | 'admin_name' | 'default_currency'
>;

export interface CodeAttempt {
  code: string;
  clinic_id?: string;
}

export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const { locale } = useFormat();
  return useMutation({ mutationFn: (email: string) => requestCode({ email, locale }) });
}

/** Sign in with a mailed code. With registration, the clinic is created first. */
export function useCodeSignIn(
  email: string,
  registration?: RegistrationDetails,
): UseMutationResult<void, Error, CodeAttempt> {
  const { locale } = useFormat();
  // The code works once, so a retry after a later step failed reuses its tokens.
  const tokens = useRef<TokenPair | null>(null);
  return useMutation({
    async mutationFn(attempt: CodeAttempt) {
      const body = { ...attempt, email, device_name: getServices().deviceName };
      tokens.current ??= await (registration
        ? registerClinic({ ...registration, ...body, locale })
        : verifyCode(body));
      await signIn(tokens.current);
    },
  });
}
