/** Reads and controls the browser preview's stand-in for the system tray. */
import type { Page } from '@playwright/test';

import { toClinicDate } from '@/utils/clinicTime';

import type { ApiClient } from './apiClient';
import { runSql } from './database';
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

/** Store what the 20:00 job would, so that a test does not depend on the time of day. */
export async function insertSummary(
  { me }: ApiClient,
  date = toClinicDate(Date.now(), me.clinic.time_zone),
) {
  await runSql(
    `INSERT INTO notifications (clinic_id, member_id, type, parameters, created_at)
     VALUES ($1, $2, 'end_of_day', $3, now())`,
    [me.clinic.id, me.member.id, { date }],
  );
}
