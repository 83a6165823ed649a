import type { Locator } from '@playwright/test';

import { ApiClient } from '../support/apiClient';
import { getButton, getVisibleText } from '../support/app';
import { expireTrial, runSql } from '../support/database';
import { goOffline } from '../support/network';
import { createRule, dragOnChart, getMonthStart } from '../support/reports';
import { DEMO_ASSISTANT_EMAIL, test as base } from '../support/screenshots';

const test = base.extend<{ openReports: (member?: ApiClient) => Promise<void> }>({
  openReports: async ({ page, t, openApp }, provide) => {
    await provide(async (member) => {
      await openApp(member);
      await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
    });
  },
});

function scrollToCenter(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('each period', async ({ page, t, openReports, captureScreen }) => {
  const chart = page.getByRole('img', { name: t('reports.chart.title') });
  await openReports();
  await chart.waitFor();
  await captureScreen('reports-month');

  for (const period of ['day', 'week', 'year']) {
    await page.getByRole('radio', { name: t(`common.periods.${period}`), exact: true }).click();
    await getButton(page, t('reports.previousPeriod')).click();
    await chart.waitFor();
    await captureScreen(`reports-${period}`);
    await getButton(page, t('reports.currentPeriod')).click();
  }

  await getButton(page, t('reports.previousPeriod')).click();
  await page.getByRole('radio', { name: 'EUR net' }).click();
  await captureScreen('reports-year-complete');

  await dragOnChart(page, t('reports.chart.title'), { x: 40, y: 0 });
  await captureScreen('reports-tooltip');
});

test('breakdowns and export', async ({ page, t, openReports, captureScreen }) => {
  await openReports();
  await getButton(page, t('reports.previousPeriod')).click();
  await page.getByRole('radio', { name: 'EUR net' }).click();
  await scrollToCenter(getVisibleText(page, t('reports.operations.expense')));
  await captureScreen('reports-operations');

  await scrollToCenter(getVisibleText(page, t('reports.team')));
  await captureScreen('reports-team');

  await getButton(page, t('reports.export.title')).click();
  await captureScreen('reports-export');
});

test('an assistant', async ({ page, openReports, captureScreen }) => {
  await openReports(await ApiClient.signIn(DEMO_ASSISTANT_EMAIL));
  await page.getByRole('progressbar').last().waitFor({ state: 'hidden' });
  await captureScreen('reports-assistant');
});

test('empty, loading and failed', async ({ page, t, admin, openReports, captureScreen }) => {
  await openReports(admin);
  await getVisibleText(page, t('reports.empty.title')).waitFor();
  await captureScreen('reports-empty');

  await page.route(/\/reports\?/, () => undefined);
  await getButton(page, t('reports.previousPeriod')).click();
  await captureScreen('reports-loading');

  await page.route(/\/reports\?/, (route) => route.fulfill({ status: 500 }));
  await getButton(page, t('reports.previousPeriod')).click();
  await getButton(page, t('common.tryAgain')).waitFor();
  await captureScreen('reports-error');
});

test('offline, with an unsent entry', async ({ page, t, admin, openReports, captureScreen }) => {
  await admin.createShortcut();
  await admin.createTransaction();
  await openReports(admin);
  await getVisibleText(page, t('reports.team')).waitFor();
  await goOffline(page);
  await page.getByRole('tab', { name: t('common.tabs.index') }).click();
  await getButton(page, /^Consultation ₺/).click();
  await getButton(page, t('common.save')).click();
  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
  await page.getByText(t('reports.uncounted', { count: 1 })).waitFor();
  await captureScreen('reports-offline');

  await getButton(page, t('reports.previousPeriod')).click();
  await getButton(page, t('reports.export.title')).click();
  await captureScreen('reports-offline-export');
});

test('read-only, with long names and seven-digit amounts', async ({
  page,
  t,
  admin,
  assistant,
  openReports,
  captureScreen,
}) => {
  const occurred_at = `${getMonthStart(-1)}T12:00:00+03:00`;
  for (const currency of ['TRY', 'EUR', 'USD', 'GBP']) {
    await admin.createTransaction({ currency, amount: '7654321.09', occurred_at });
    await admin.createTransaction({ currency, amount: '1876543.21' });
  }
  for (let index = 1; index <= 8; index += 1) {
    const operation_label = `Rinoplasti ve septoplasti revizyonu ${index}`;
    await assistant.createTransaction({ operation_label, amount: `${index}25000.50` });
  }
  await createRule(admin, { amount: '9234567.00' });
  await runSql('UPDATE members SET name = NULL WHERE id = $1', [assistant.me.member.id]);
  await expireTrial(admin.me.clinic.id);
  await openReports(admin);
  await getVisibleText(page, t('reports.team')).waitFor();
  await captureScreen('reports-long');

  await scrollToCenter(getVisibleText(page, t('reports.operations.income')));
  await captureScreen('reports-long-operations');

  await scrollToCenter(getVisibleText(page, t('reports.team')));
  await captureScreen('reports-long-team');

  await getVisibleText(page, t('reports.operations.remainder', { operationCount: 4 })).click();
  await captureScreen('reports-long-remainder');
});
