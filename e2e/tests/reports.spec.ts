import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { ApiClient } from '../support/apiClient';
import { getButton, getVisibleText, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { dragOnChart, getMonthStart } from '../support/reports';

const CHART_TITLE = 'Chart of income and expense';

async function openReports(page: Page, member: ApiClient) {
  await signIn(page, member);
  await page.getByRole('tab', { name: 'Reports' }).click();
}

test('the change against the previous month follows the formula in each currency', async ({
  page,
  admin,
}) => {
  const occurred_at = `${getMonthStart(-1)}T12:00:00+03:00`;
  await admin.createTransaction({ currency: 'TRY', amount: '1000.00', occurred_at });
  await admin.createTransaction({ currency: 'TRY', amount: '750.00' });
  await admin.createTransaction({
    currency: 'EUR',
    amount: '200.00',
    type: 'expense',
    occurred_at,
  });
  await admin.createTransaction({ currency: 'EUR', amount: '100.00' });
  await admin.createTransaction({ currency: 'GBP', amount: '500.00' });
  await openReports(page, admin);

  await page.getByRole('radio', { name: 'Month' }).click();

  for (const [currency, expectedChange] of [
    ['TRY', '−25.0%'],
    ['EUR', '150.0%'],
    ['GBP', '—'],
  ]) {
    await page.getByRole('radio', { name: `${currency} net` }).click();
    await expect(page.getByRole('group').filter({ hasText: /^Net/ })).toContainText(expectedChange);
  }
});

test('a teammate’s transaction updates the open report', async ({ page, admin, assistant }) => {
  await openReports(page, admin);
  await getVisibleText(page, 'Nothing recorded in this period').waitFor();

  await assistant.createTransaction({ currency: 'EUR', amount: '150.00' });

  await expect(getButton(page, 'Elif Demir +€150 1 transaction')).toBeVisible();
});

test('an operation opens only its own transactions', async ({ page, admin }) => {
  await admin.createTransaction({ operation_label: 'Consultation', amount: '1500.00' });
  await admin.createTransaction({ operation_label: null, amount: '70.00' });
  await admin.createTransaction({ operation_label: null, amount: '90.00', currency: 'EUR' });
  await openReports(page, admin);

  await getButton(page, /^No operation/).click();

  await expect(page).toHaveURL(/\/transactions\?/);
  await expect(getButton(page, /\+[₺€]/)).toHaveText([/\+₺70/]);
});

test('an operation whose label has a percent sign opens its transactions', async ({
  page,
  admin,
}) => {
  await admin.createTransaction({ operation_label: '%20 indirim', amount: '70.00' });
  await openReports(page, admin);

  await getButton(page, /^%20 indirim 1 transaction/).click();

  await expect(page.getByRole('tablist')).toBeHidden();
  await expect(getButton(page, /by Selin.*\+₺70/)).toBeVisible();
});

test('a report is current again after a change while its tab was hidden', async ({
  page,
  admin,
}) => {
  await openReports(page, admin);
  await getVisibleText(page, 'Nothing recorded in this period').waitFor();
  await page.getByRole('tab', { name: 'Today' }).click();
  await admin.createTransaction();
  await getButton(page, /by Selin.*\+₺1,500/).waitFor();

  await page.getByRole('tab', { name: 'Reports' }).click();

  await expect(getButton(page, 'Selin Aydın +₺1,500 1 transaction')).toBeVisible();
});

test('a horizontal drag on the chart shows the values under the finger', async ({
  page,
  admin,
}) => {
  await admin.createTransaction({ occurred_at: `${getMonthStart(0)}T00:00:00+03:00` });
  await openReports(page, admin);

  await dragOnChart(page, CHART_TITLE, { x: -140, y: 0 });

  await expect(page.getByRole('tooltip')).toHaveText(/, 1 .*Income₺1,500/);
});

test('the chart responds to a drag after its tab was hidden', async ({ page, admin }) => {
  await admin.createTransaction();
  await openReports(page, admin);
  await page.getByRole('img', { name: CHART_TITLE }).waitFor();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('tab', { name: 'Reports' }).click();

  await dragOnChart(page, CHART_TITLE, { x: -140, y: 0 });

  await expect(page.getByRole('tooltip')).toBeVisible();
});

test('a vertical drag on the chart scrolls the screen', async ({ page, admin }) => {
  await admin.createTransaction();
  await openReports(page, admin);

  await dragOnChart(page, CHART_TITLE, { x: 0, y: -200 });

  await expect(page.getByText('₺1,500 more than')).not.toBeInViewport();
});

test('the period downloads as a workbook', async ({ page, admin }) => {
  await admin.createTransaction();
  await openReports(page, admin);
  await getButton(page, 'Export to Excel').click();
  const downloadStarted = page.waitForEvent('download');

  await getButton(page, 'Download').click();

  const download = await downloadStarted;
  expect(download.suggestedFilename()).toContain(getMonthStart(0));
  expect(await readFile(await download.path(), 'latin1')).toContain('xl/workbook.xml');
});
