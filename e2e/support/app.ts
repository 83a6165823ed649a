import { expect, type Page } from '@playwright/test';

import { type ApiClient, readLatestCode } from './apiClient';

/** Sign in through the screens, in either language, and wait for Today. */
export async function signIn(page: Page, member: ApiClient) {
  const { email } = member.me.member;
  await page.goto('/sign-in');
  await page.getByRole('textbox').fill(email);
  await page.keyboard.press('Enter');
  await enterMailedCode(page, email);
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function enterMailedCode(page: Page, email: string) {
  const codeInput = page.locator('[autocomplete="one-time-code"]');
  await codeInput.waitFor();
  await codeInput.fill(await readLatestCode(email));
}

/** A string matches the whole accessible name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Like getByText, but exact, and without the screens that the current one covers. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressDigits(page: Page, digits: string) {
  for (const digit of digits) {
    await getButton(page, digit).last().click();
  }
}

/** Run action and wait until the query cache has been saved again, so that a restart keeps it. */
export async function waitForCacheSave(page: Page, action: () => Promise<unknown>) {
  const readCache = () =>
    page.evaluate(
      () => Object.entries(localStorage).find(([key]) => key.endsWith('cache/queries'))?.[1],
    );
  const previousCache = await readCache();
  await action();
  await expect.poll(readCache).not.toBe(previousCache);
}
