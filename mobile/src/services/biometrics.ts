import * as LocalAuthentication from 'expo-local-authentication';

/** The phone's own lock: a face or a fingerprint, with the passcode as the fallback. */
export interface Biometrics {
  /** False if the phone has no screen lock. */
  isAvailable(): Promise<boolean>;
  /** Show the system's prompt. Resolves to false if the user cancels or fails it. */
  verifyUser(texts: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
}

export const deviceBiometrics: Biometrics = {
  isAvailable: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,
  verifyUser: async (texts) => (await LocalAuthentication.authenticateAsync(texts)).success,
};
