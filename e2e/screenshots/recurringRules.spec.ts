import type { ApiClient } from '../support/apiClient';
import { getButton, getVisibleText } from '../support/app';
import { expireTrial } from '../support/database';
import { openMoreRow } from '../support/more';
import { goOffline } from '../support/network';
import { pickFieldValue } from '../support/pickers';
import { createRule, getMonthStart } from '../support/reports';
import { test as base } from '../support/screenshots';

const test = base.extend<{ openRules: (admin?: ApiClient) => Promise<void> }>({
  openRules: async ({ page, t, openApp }, provide) => {
    await provide(async (admin) => {
      await openApp(admin);
      await openMoreRow(page, t('recurringRules.title'));
    });
  },
});

test('the list and a stored rule', async ({ page, t, openRules, captureScreen }) => {
  await openRules();
  await getButton(page, /^Cleaning/).waitFor();
  await captureScreen('rules-list');

  await getButton(page, /^Cleaning/).click();
  await captureScreen('rules-edit');

  await getButton(page, t('recurringRules.deletion.action')).click();
  await captureScreen('rules-delete');

  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('common.close')).click();
  await goOffline(page);
  await getVisibleText(page, t('common.needsConnection')).waitFor();
  await captureScreen('rules-offline');
});

test('a first rule', async ({ page, t, admin, openRules, captureScreen }) => {
  const dueDayField = page.getByRole('button', { name: t('recurringRules.dueDay') });
  await openRules(admin);
  await getVisibleText(page, t('recurringRules.empty.title')).waitFor();
  await captureScreen('rules-empty');

  await getButton(page, t('recurringRules.add')).click();
  await captureScreen('rules-new');

  await pickFieldValue(page, t('recurringRules.startDate'), getMonthStart(-3));
  await dueDayField.click();
  await captureScreen('rules-month-day');

  await page.getByRole('radio', { name: '31' }).click();
  await getVisibleText(page, t('common.adminOnlyHint')).scrollIntoViewIfNeeded();
  await captureScreen('rules-preview');

  await page.getByRole('radio', { name: t('recurringRules.frequencies.weekly') }).click();
  await pickFieldValue(page, t('recurringRules.startDate'), '2005-01-01');
  await page.getByRole('alert').filter({ hasText: '600' }).scrollIntoViewIfNeeded();
  await captureScreen('rules-over-limit');

  await getButton(page, t('common.save')).click();
  await captureScreen('rules-invalid');

  await dueDayField.click();
  await captureScreen('rules-weekday');
});

test('loading', async ({ page, admin, openRules, captureScreen }) => {
  await page.route(/\/recurring-rules\?/, () => undefined);
  await openRules(admin);
  await captureScreen('rules-loading');
});

test('load failure', async ({ page, t, admin, openRules, captureScreen }) => {
  await page.route(/\/recurring-rules\?/, (route) => route.fulfill({ status: 500 }));
  await openRules(admin);
  await getButton(page, t('common.tryAgain')).waitFor();
  await captureScreen('rules-error');
});

test('read-only, with paused and ended rules', async ({
  page,
  admin,
  openRules,
  captureScreen,
}) => {
  await createRule(admin, { label: 'Ameliyathane ve sterilizasyon kirası', amount: '1250000.50' });
  await createRule(admin, { label: 'Sublet', type: 'income', frequency: 'yearly' });
  await createRule(admin, { label: 'Advertising', active: false, admin_only: false });
  await createRule(admin, { label: 'Laser lease', end_date: getMonthStart(0) });
  await expireTrial(admin.me.clinic.id);
  await openRules(admin);
  await getButton(page, /^Sublet/).waitFor();
  await captureScreen('rules-read-only');
});
