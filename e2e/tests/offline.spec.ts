import type { Page } from '@playwright/test';

import { getButton, getVisibleText, pressDigits, signIn, waitForCacheSave } from '../support/app';
import { expireTrial, runSql } from '../support/database';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/network';

async function recordIncome(page: Page, amount: string) {
  await getButton(page, 'New transaction').click();
  await pressDigits(page, amount);
  await getButton(page, 'Save').click();
  await page.getByRole('tablist').waitFor();
}

async function editAmount(page: Page, amount: string) {
  await getButton(page, /^Consultation/).click();
  await getButton(page, /^Edit/).first().click();
  await pressDigits(page, amount);
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
}

test('20 offline entries survive a restart, and both members then show the same totals', async ({
  page,
  secondPage,
  admin,
  assistant,
}) => {
  await signIn(secondPage, admin);
  await signIn(page, assistant);
  await goOffline(page);
  for (let amount = 1; amount <= 20; amount += 1) {
    await recordIncome(page, String(amount));
  }
  await page.reload();
  await getVisibleText(page, 'Offline · 20 entries waiting').waitFor();

  await goOnline(page);

  const expectedTotals = 'TRY: income ₺210, expense ₺0, net ₺210';
  await expect(secondPage.getByLabel(expectedTotals)).toBeVisible();
  await expect(page.getByLabel(expectedTotals)).toBeVisible();
  expect(await admin.listItems('/transactions')).toHaveLength(20);
});

test('the app starts without a connection and shows cached rows', async ({ page, admin }) => {
  await signIn(page, admin);
  await getVisibleText(page, 'Nothing recorded yet').waitFor();
  await admin.createTransaction();
  await getButton(page, /\+₺1,500/).waitFor();
  await waitForCacheSave(page, () => admin.createShortcut());
  await goOffline(page);

  await page.reload();

  await expect(getButton(page, 'Offline')).toBeVisible();
  await expect(getButton(page, /\+₺1,500/)).toBeVisible();
});

test('a payment whose response is lost counts once and is announced once', async ({
  page,
  admin,
  assistant,
}) => {
  await signIn(page, assistant);
  await page.route('**/transactions', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await recordIncome(page, '100');
  await recordIncome(page, '20');
  await admin.createTransaction({ amount: '3.00' });
  await expect(page.getByLabel('TRY: income ₺123,')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });

  await expect.poll(() => admin.listItems('/notifications')).toHaveLength(2);
  expect(await admin.listItems('/activity-events?entity=transaction')).toHaveLength(3);
  await expect(page.getByLabel('TRY: income ₺123,')).toBeVisible();
});

test('an offline edit stays visible when the refetch ends before the replay', async ({
  page,
  admin,
}) => {
  const { id } = await admin.createTransaction({ amount: '100.00' });
  await signIn(page, admin);
  await getButton(page, /^Consultation/).waitFor();
  await goOffline(page);
  await editAmount(page, '150');
  await admin.createTransaction({ operation_label: 'Refetched', currency: 'EUR' });
  await page.route(`${API_URL}/transactions/${id}`, (route) => route.fulfill({ status: 503 }));
  await goOnline(page);
  await page.goto('/');
  await getButton(page, /^Refetched/).waitFor();
  await expect(getButton(page, /^Consultation .* Pending sync \+₺150$/)).toBeVisible();

  await page.unrouteAll();

  await expect
    .poll(() => admin.sendRequest('GET', `/transactions/${id}`))
    .toMatchObject({ amount: '150.00' });
});

test('the later of two edits of one amount is stored only after its author chooses it', async ({
  page,
  admin,
  assistant,
}) => {
  const { id } = await assistant.createTransaction({ amount: '100.00' });
  await signIn(page, assistant);
  await getButton(page, /^Consultation/).waitFor();
  await goOffline(page);
  await editAmount(page, '150');
  await admin.sendRequest('PATCH', `/transactions/${id}`, { amount: '120.00' });
  await goOnline(page);
  await expect(page.getByRole('radio', { name: 'Teammate’s +₺120' })).toBeVisible();

  await page.getByRole('radio', { name: 'Yours +₺150' }).click();
  await getButton(page, 'Keep selected').click();

  await expect.poll(() => admin.listItems('/transactions')).toMatchObject([{ amount: '150.00' }]);
});

test("Sign-in shows a deactivated member's unsent cash", async ({ page, admin, assistant }) => {
  await signIn(page, assistant);
  await goOffline(page);
  await recordIncome(page, '250');
  await admin.sendRequest('PATCH', `/members/${assistant.me.member.id}`, { active: false });

  await goOnline(page);

  await expect(getVisibleText(page, '1 entry on this phone is not sent yet')).toBeVisible();
  await expect(page.getByText('+₺250')).toBeVisible();
});

test.describe('after the trial has ended', () => {
  test('the + button is disabled, the server refuses an insert, and records still open', async ({
    page,
    admin,
  }) => {
    await admin.createTransaction();
    await expireTrial(admin.me.clinic.id);

    await signIn(page, admin);

    await expect(getButton(page, 'New transaction')).toBeDisabled();
    await expect(admin.createTransaction()).rejects.toThrow('clinic_read_only');
    await getButton(page, /^Consultation/).click();
    await expect(getVisibleText(page, '+₺1,500.00')).toBeVisible();
  });

  test('a rejected entry is sent after activation', async ({ page, admin }) => {
    await signIn(page, admin);
    await goOffline(page);
    await recordIncome(page, '250');
    await expireTrial(admin.me.clinic.id);
    await goOnline(page);
    await getVisibleText(page, '1 entry needs your attention').waitFor();

    await runSql("UPDATE clinics SET status = 'active' WHERE id = $1", [admin.me.clinic.id]);
    await page.reload();

    await expect.poll(() => admin.listItems('/transactions')).toMatchObject([{ amount: '250.00' }]);
  });
});
