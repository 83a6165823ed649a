import { test as base, type Page } from '@playwright/test';

import { ApiClient } from './apiClient';
import { connectToTestServer } from './network';

interface Fixtures {
  /** The administrator of a newly registered clinic. */
  admin: ApiClient;
  assistant: ApiClient;
  /** Another phone. */
  secondPage: Page;
}

export const test = base.extend<Fixtures>({
  context: async ({ context }, provide) => {
    await connectToTestServer(context);
    await provide(context);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  admin: async ({}, provide) => provide(await ApiClient.registerClinic()),
  assistant: async ({ admin }, provide) => provide(await admin.inviteAssistant()),
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await connectToTestServer(context);
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect } from '@playwright/test';
