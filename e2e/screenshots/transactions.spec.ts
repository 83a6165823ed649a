import type { Page } from '@playwright/test';

import { getButton, getVisibleText } from '../support/app';
import { expireTrial } from '../support/database';
import { API_URL } from '../support/environment';
import { swipeRowLeft } from '../support/gestures';
import { goOffline } from '../support/network';
import { test } from '../support/screenshots';

const ANY_ROW = /\d\d:\d\d · /;

function waitForDayTotals(page: Page) {
  return page
    .getByLabel(/^Net: /)
    .first()
    .waitFor();
}

test('list and filters', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await getButton(page, t('common.seeAll')).click();
  await waitForDayTotals(page);
  await captureScreen('transactions');

  await swipeRowLeft(getButton(page, ANY_ROW).nth(1));
  await getButton(page, t('common.delete')).waitFor();
  await captureScreen('transactions-swipe');

  await getButton(page, t('common.date')).click();
  await getButton(page, t('common.done')).waitFor();
  await captureScreen('transactions-date-filter');
  await page.getByRole('radio', { name: t('transactions.dates.lastMonth') }).click();

  await getButton(page, t('common.member')).click();
  await page.getByRole('radio', { name: 'Elif Demir' }).waitFor();
  await captureScreen('transactions-member-filter');

  await page.goto('/transactions?currency=EUR&type=income&operation_label=Hair%20transplant');
  await waitForDayTotals(page);
  await captureScreen('transactions-from-report');

  await page.getByRole('searchbox').fill('Zirconium');
  await getButton(page, t('transactions.showAll')).waitFor();
  await captureScreen('transactions-no-results');

  await getButton(page, t('transactions.showAll')).click();
  await goOffline(page);
  await page.getByRole('searchbox').fill('Hair');
  await getButton(page, t('common.offline')).waitFor();
  await getButton(page, t('transactions.filters.clear')).waitFor();
  await getButton(page, ANY_ROW).first().waitFor();
  await captureScreen('transactions-offline');

  await page.getByRole('searchbox').fill('Zirconium');
  await getVisibleText(page, t('transactions.noOfflineResults.title')).waitFor();
  await captureScreen('transactions-offline-no-results');
});

test('list without rows', async ({ page, t, admin, openApp, captureScreen }) => {
  await openApp(admin);
  await page.route(`${API_URL}/transactions`, () => undefined);
  await page.goto('/transactions');
  await page.getByRole('searchbox').waitFor();
  await captureScreen('transactions-loading');

  await page.route(`${API_URL}/transactions`, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await getButton(page, t('common.tryAgain')).waitFor();
  await captureScreen('transactions-error');

  await page.unrouteAll();
  await page.reload();
  await getVisibleText(page, t('transactions.empty.title')).waitFor();
  await captureScreen('transactions-empty');
});

test('detail', async ({ page, t, admin, assistant, openApp, captureScreen }) => {
  const label = 'Hair transplant';
  const shortcut = await admin.createShortcut({ label, icon: 'scissors', color: 'violet' });
  const patient = await admin.createRecord('/patients', { full_name: 'Jonas Weber' });
  const { id } = await assistant.createTransaction({
    operation_label: label,
    amount: '2000.00',
    currency: 'EUR',
    shortcut_id: shortcut.id,
    patient_id: patient.id,
    note: 'Balance after the deposit. Receipt given at the desk.',
  });
  await admin.sendRequest('PATCH', `/transactions/${id}`, { amount: '2400.00' });
  await openApp(admin);
  await getButton(page, ANY_ROW).click();
  await getVisibleText(page, t('transactions.history.create')).waitFor();
  await captureScreen('transaction-detail');

  await getButton(page, t('transactions.delete.action')).click();
  await getButton(page, t('common.delete')).waitFor();
  await captureScreen('transaction-delete-confirmation');
  await getButton(page, t('common.cancel')).click();

  await admin.sendRequest('DELETE', `/transactions/${id}`);
  await getVisibleText(page, t('transactions.history.delete')).waitFor();
  await getVisibleText(page, t('transactions.deleted.title')).scrollIntoViewIfNeeded();
  await captureScreen('transaction-deleted');
});

test('unsent detail', async ({ page, t, admin, openApp, captureScreen }) => {
  await admin.createShortcut({
    label: 'Supplies',
    type: 'expense',
    icon: 'package',
    color: 'amber',
  });
  await openApp(admin);
  await page.route(`${API_URL}/transactions`, (route) =>
    route.fulfill({ status: 422, json: { code: 'validation_failed', message: '' } }),
  );
  await getButton(page, /^Supplies −/).click();
  await getButton(page, t('common.save')).click();
  await getVisibleText(page, t('sync.status.rejected')).click();
  await getVisibleText(page, t('transactions.history.unavailable')).waitFor();
  await captureScreen('transaction-rejected');

  await getButton(page, t('common.back')).click();
  await goOffline(page);
  await getButton(page, /^Supplies −/).click();
  await getButton(page, t('common.save')).click();
  await getVisibleText(page, t('sync.status.pending')).click();
  await getVisibleText(page, t('transactions.history.unavailable')).waitFor();
  await captureScreen('transaction-pending');
});

test('read-only, with long values', async ({ page, t, admin, openApp, captureScreen }) => {
  const label = 'Rinoplasti ve septoplasti revizyon ameliyatı';
  const patient = await admin.createRecord('/patients', {
    full_name: 'Maximiliane Wolfeschlegelsteinhausen',
  });
  const charge = await admin.createRecord('/charges', {
    patient_id: patient.id,
    label,
    amount: '300000.00',
    currency: 'EUR',
  });
  const { id } = await admin.createTransaction({ operation_label: label, admin_only: true });
  await admin.sendRequest('PATCH', `/transactions/${id}`, {
    amount: '9876543.21',
    payment_method: 'transfer',
    admin_only: false,
    patient_id: patient.id,
    charge_id: charge.id,
    applied_amount: '197530.00',
  });
  for (const currency of ['EUR', 'USD', 'GBP']) {
    await admin.createTransaction({ currency, amount: '1234567.00', type: 'expense' });
  }
  await expireTrial(admin.me.clinic.id);
  await openApp(admin);
  await getButton(page, t('common.seeAll')).click();
  await waitForDayTotals(page);
  await captureScreen('transactions-long-values');

  await getButton(page, /^Rinoplasti/).click();
  await getVisibleText(page, t('activity.fields.applied_amount')).waitFor();
  await captureScreen('transaction-read-only');

  await getButton(page, t('transactions.delete.action')).scrollIntoViewIfNeeded();
  await captureScreen('transaction-history');
});
