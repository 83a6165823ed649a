import type { Page } from '@playwright/test';

import type { ApiClient } from '../support/apiClient';
import { getButton, signIn } from '../support/app';
import { runSql } from '../support/database';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/network';
import {
  GRANTED,
  insertSummary,
  listShownNotifications,
  listShownTitles,
  readNotifierState,
  setNotifierState,
  tapNotification,
} from '../support/notifier';

const HOUR_MS = 60 * 60 * 1000;

/** Sign in with the permission granted, and wait until the phone receives new notifications. */
async function signInWithPermission(page: Page, member: ApiClient) {
  await setNotifierState(page, { permission: GRANTED });
  await Promise.all([page.waitForResponse(/\/notifications\?.*after_id/), signIn(page, member)]);
}

function createSurgery(member: ApiClient, startMs = Date.now() + 72 * HOUR_MS) {
  return member.createRecord('/appointments', {
    kind: 'surgery',
    starts_at: new Date(startMs).toISOString(),
    ends_at: new Date(startMs + HOUR_MS).toISOString(),
    reminder_minutes: 60,
  });
}

test.beforeEach(async ({ admin }) => {
  // Otherwise a run after 20:00 clinic time would also receive the summary.
  await admin.sendRequest('PATCH', '/me/notification-preferences', { end_of_day: false });
});

test("an assistant's entry notifies the administrator and not the assistant", async ({
  page,
  secondPage,
  admin,
  assistant,
}) => {
  await admin.createShortcut();
  await signInWithPermission(page, admin);
  await signInWithPermission(secondPage, assistant);

  await getButton(secondPage, /^Consultation/).click();
  await getButton(secondPage, 'Save').click();

  await expect
    .poll(() => listShownNotifications(page))
    .toMatchObject([{ title: '₺1,500 income', body: 'Consultation · Cash · by Elif' }]);
  expect(await listShownTitles(secondPage)).toEqual([]);
});

test('turning off new transactions stops only those notifications', async ({
  page,
  admin,
  assistant,
}) => {
  await signInWithPermission(page, admin);
  await getButton(page, 'Notifications').click();
  await getButton(page, 'Notification preferences').click();
  await page.getByRole('switch', { name: 'New transactions' }).click();
  await expect
    .poll(() => admin.sendRequest('GET', '/me/notification-preferences'))
    .toMatchObject({ new_transaction: false });

  await assistant.createTransaction();
  await createSurgery(assistant);

  await expect.poll(() => listShownTitles(page)).toEqual(['Surgery booked']);
});

test('entries missed while offline are one summary that opens the list', async ({
  page,
  admin,
  assistant,
}) => {
  await signInWithPermission(page, admin);
  await goOffline(page);
  await Promise.all([1, 2, 3].map(() => assistant.createTransaction()));

  await goOnline(page);
  await expect.poll(() => listShownTitles(page)).toEqual(['3 new notifications']);
  await tapNotification(page);

  await expect(getButton(page, /^Unread, ₺1,500 income/)).toHaveCount(3);
});

test('a tap that launches the app opens the record above Today', async ({
  page,
  admin,
  assistant,
}) => {
  await signInWithPermission(page, admin);
  const transaction = await assistant.createTransaction();
  await expect.poll(() => listShownTitles(page)).toHaveLength(1);

  await tapNotification(page, { isColdStart: true });

  await expect(page).toHaveURL(`/transactions/${transaction.id}`);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test("visiting the list clears the bell's unread mark", async ({ page, admin, assistant }) => {
  await signIn(page, admin);
  await assistant.createTransaction();
  await getButton(page, 'Notifications, unread').click();
  await getButton(page, /^Unread, ₺1,500 income/).waitFor();

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Notifications')).toBeVisible();
  await expect.poll(() => admin.listItems('/notifications?unread=true')).toEqual([]);
});

test("a summary's row opens that day in the existing Reports tab", async ({ page, admin }) => {
  await admin.createTransaction({ occurred_at: '2024-09-30T09:00:00Z', operation_label: 'Botox' });
  await insertSummary(admin, '2024-09-30');
  await signIn(page, admin);
  await getButton(page, 'Notifications, unread').click();

  await getButton(page, /End of day · 30 Sep/).click();

  await expect(getButton(page, /^Botox 1 transaction/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Reports', includeHidden: true })).toHaveCount(1);
});

test('allowing notifications from the card schedules the next reminder', async ({
  page,
  admin,
}) => {
  const startMs = Date.now() + 72 * HOUR_MS;
  await createSurgery(admin, startMs);
  await signIn(page, admin);

  await getButton(page, 'Turn on').click();

  await expect
    .poll(() => readNotifierState(page))
    .toMatchObject({ scheduled: [{ title: 'Surgery reminder', epochMs: startMs - HOUR_MS }] });
});

test('signing out removes the device token, the reminders and the tray', async ({
  page,
  admin,
  assistant,
}) => {
  const listTokens = () =>
    runSql('SELECT token FROM device_tokens WHERE member_id = $1', [admin.me.member.id]);
  await signInWithPermission(page, admin);
  await createSurgery(assistant);
  await expect.poll(() => readNotifierState(page)).toMatchObject({ shown: [{}], scheduled: [{}] });
  await expect.poll(listTokens).toHaveLength(1);

  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, 'Sign out').click();

  await expect.poll(listTokens).toEqual([]);
  expect(await readNotifierState(page)).toMatchObject({ shown: [], scheduled: [] });
});
