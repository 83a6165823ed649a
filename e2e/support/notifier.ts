/** Reads and controls the browser preview's stand-in for the system tray. */
import type { Page } from '@playwright/test';

import type { BrowserNotifierState } from '../../mobile/dev/browserNotifierState';

export const GRANTED = { status: 'granted', allowsExactAlarms: true } as const;

export async function readNotifierState(page: Page): Promise<Partial<BrowserNotifierState>> {
  return JSON.parse((await page.evaluate(() => localStorage.getItem('dev.notifier'))) ?? '{}');
}

/** The app reads a changed permission or a pending tap when it next starts. */
export async function setNotifierState(page: Page, changes: Partial<BrowserNotifierState>) {
  if (page.url() === 'about:blank') {
    await page.goto('/');
  }
  const json = JSON.stringify({ ...(await readNotifierState(page)), ...changes });
  await page.evaluate((value) => localStorage.setItem('dev.notifier', value), json);
}

export async function listShownNotifications(page: Page) {
  const { shown = [] } = await readNotifierState(page);
  // After 20:00 clinic time, the server sends a summary to every clinic that a test registers.
  return shown.filter(({ channel }) => channel !== 'end_of_day');
}

export async function listShownTitles(page: Page) {
  return (await listShownNotifications(page)).map(({ title }) => title);
}

/** Tap the newest shown notification. With isColdStart, the tap launches the app. */
export async function tapNotification(page: Page, { isColdStart = false } = {}) {
  await setNotifierState(page, { pendingTap: (await listShownNotifications(page)).at(-1)!.target });
  if (isColdStart) {
    await page.goto('/');
  } else {
    await page.evaluate(() => dispatchEvent(new Event('dev.notifier.tap')));
  }
}
