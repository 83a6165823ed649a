import type { Page } from '@playwright/test';

import type { ApiClient } from './apiClient';
import { getButton, signIn } from './app';

/** Open the More tab, and then the row whose title is rowTitle. */
export async function openMoreRow(page: Page, rowTitle: string) {
  await page.getByRole('tab').last().click();
  await getButton(page, new RegExp(`^${rowTitle}`)).click();
}

export async function signInAndOpenMoreRow(page: Page, member: ApiClient, rowTitle: string) {
  await signIn(page, member);
  await openMoreRow(page, rowTitle);
}
