import * as NativePasskeys from 'react-native-passkeys';

/** A structure that the WebAuthn standard defines. The app passes it on unread. */
export type WebAuthnJson = Record<string, unknown>;

export type PasskeyFailure = 'cancelled' | 'duplicate' | 'failed';

export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson>;
  getAssertion(options: WebAuthnJson): Promise<WebAuthnJson>;
  /** Classify a rejection of createCredential or getAssertion. */
  classifyError(error: unknown): PasskeyFailure;
}

type CreationOptions = Parameters<typeof NativePasskeys.create>[0];
type RequestOptions = Parameters<typeof NativePasskeys.get>[0];

export const devicePasskeys: Passkeys = {
  isSupported: NativePasskeys.isSupported,
  createCredential: async (options) => ({
    ...(await NativePasskeys.create(options as CreationOptions)),
  }),
  getAssertion: async (options) => ({ ...(await NativePasskeys.get(options as RequestOptions)) }),
  classifyError(error) {
    // react-native-passkeys has no error codes that both platforms share.
    const description = `${(error as { code?: string }).code} ${error}`;
    if (/cancel|NoCredentials|NotAllowedError/i.test(description)) {
      return 'cancelled';
    }
    // 1006 is iOS's ASAuthorizationError.matchedExcludedCredential.
    return /InvalidStateError|\b1006\b/.test(description) ? 'duplicate' : 'failed';
  },
};
