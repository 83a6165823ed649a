import type { AppSwitcher } from '@/services/appSwitcher';
import type { Biometrics } from '@/services/biometrics';
import type { Passkeys } from '@/services/passkeys';

interface SecurityServices {
  passkeys: Passkeys;
  biometrics: Biometrics;
  appSwitcher: AppSwitcher;
}

/** Every prompt succeeds until a test changes its mock. */
export function createFakeSecurityServices(): SecurityServices {
  return {
    passkeys: {
      isSupported: jest.fn(() => true),
      createCredential: jest.fn(async () => ({ id: 'credential-1' })),
      getAssertion: jest.fn(async () => ({ id: 'credential-1' })),
      classifyError: jest.fn(() => 'cancelled'),
    },
    biometrics: { isAvailable: jest.fn(async () => true), verifyUser: jest.fn(async () => true) },
    appSwitcher: { hidePreview: jest.fn(async () => undefined) },
  };
}
