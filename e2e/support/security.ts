import type { Page } from '@playwright/test';

import { getDevToolsSession } from './devTools';

/** Give page a platform authenticator that answers every prompt as a verified user. */
export async function addVirtualAuthenticator(page: Page) {
  const devTools = await getDevToolsSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** On the Security screen. Playwright dismisses every later prompt, which keeps the app locked. */
export async function enableAppLock(page: Page) {
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch').click();
  await page.getByRole('switch', { checked: true }).waitFor();
}
