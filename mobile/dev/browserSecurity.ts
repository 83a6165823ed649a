import type { AppSwitcher } from '@/services/appSwitcher';
import type { Biometrics } from '@/services/biometrics';
import type { PasskeyFailure, Passkeys, WebAuthnJson } from '@/services/passkeys';

const FAILURES_BY_ERROR_NAME: Record<string, PasskeyFailure> = {
  NotAllowedError: 'cancelled',
  InvalidStateError: 'duplicate',
};

function serializeCredential(credential: Credential | null): WebAuthnJson {
  return { ...(credential as PublicKeyCredential).toJSON() };
}

export const browserPasskeys: Passkeys = {
  isSupported: () => 'PublicKeyCredential' in window,
  async createCredential(options: unknown) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as PublicKeyCredentialCreationOptionsJSON,
    );
    return serializeCredential(await navigator.credentials.create({ publicKey }));
  },
  async getAssertion(options: unknown) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as PublicKeyCredentialRequestOptionsJSON,
    );
    return serializeCredential(await navigator.credentials.get({ publicKey }));
  },
  classifyError: (error) => FAILURES_BY_ERROR_NAME[(error as Error).name] ?? 'failed',
};

/** The browser's confirmation dialog stands in for the phone's prompt. */
export const browserBiometrics: Biometrics = {
  isAvailable: async () => true,
  verifyUser: async ({ promptMessage }) => confirm(promptMessage),
};

/** A browser has no app switcher. */
export const browserAppSwitcher: AppSwitcher = { hidePreview: async () => undefined };
