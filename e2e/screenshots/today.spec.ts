import { getButton, getVisibleText } from '../support/app';
import { expireTrial } from '../support/database';
import { goOffline } from '../support/network';
import { GRANTED, setNotifierState } from '../support/notifier';
import { test } from '../support/screenshots';

test('a working day', async ({ page, t, openApp, captureScreen }) => {
  await setNotifierState(page, { permission: GRANTED });
  await openApp();
  await getButton(page, t('common.seeAll')).waitFor();
  await captureScreen('today');

  await goOffline(page);
  await getButton(page, /^Consultation ₺/).click();
  await getButton(page, t('common.save')).click();
  await getVisibleText(page, t('sync.offlineWithCount', { count: 1 })).waitFor();
  await captureScreen('today-offline');
});

test('first run', async ({ page, t, admin, openApp, captureScreen }) => {
  await openApp(admin);
  await getVisibleText(page, t('today.firstRun.title')).waitFor();
  await captureScreen('today-first-run');
});

test('loading', async ({ page, admin, openApp, captureScreen }) => {
  await page.route(/\/(transactions|shortcuts)\?/, () => undefined);
  await openApp(admin);
  await captureScreen('today-loading');
});

test('load failure', async ({ page, t, admin, openApp, captureScreen }) => {
  await page.route(/\/transactions\?/, (route) => route.fulfill({ status: 500 }));
  await openApp(admin);
  await getButton(page, t('common.tryAgain')).waitFor();
  await captureScreen('today-error');
});

test('read-only, with 40 shortcuts and seven-digit amounts', async ({
  page,
  t,
  admin,
  openApp,
  captureScreen,
}) => {
  for (let index = 0; index < 40; index += 1) {
    await admin.createShortcut({
      label: `Rinoplasti ve septoplasti ${index + 1}`,
      amount: '1250000.50',
    });
  }
  for (const currency of ['TRY', 'EUR', 'USD', 'GBP']) {
    await admin.createTransaction({
      currency,
      amount: '9876543.21',
      operation_label: 'Rinoplasti ve septoplasti',
    });
    await admin.createTransaction({ currency, amount: '1234567.00', type: 'expense' });
  }
  await expireTrial(admin.me.clinic.id);
  await openApp(admin);
  await getButton(page, t('common.seeAll')).waitFor();
  await captureScreen('today-read-only');
});
