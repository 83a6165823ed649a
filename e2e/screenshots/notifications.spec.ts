import { getButton, getVisibleText } from '../support/app';
import { API_URL } from '../support/environment';
import { goOffline } from '../support/network';
import { GRANTED, insertSummary, setNotifierState } from '../support/notifier';
import { test } from '../support/screenshots';

test('the permission card and the list', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await getButton(page, t('common.seeAll')).waitFor();
  await getButton(page, t('notifications.permission.allow')).scrollIntoViewIfNeeded();
  await captureScreen('notifications-prompt');

  await getButton(page, new RegExp(`^${t('notifications.title')}`)).click();
  await page.getByRole('heading', { name: t('common.yesterday') }).waitFor({ state: 'attached' });
  await captureScreen('notifications');

  await goOffline(page);
  await getVisibleText(page, t('common.offline')).waitFor();
  await captureScreen('notifications-offline');
});

test('every kind, with long names and seven-digit amounts', async ({
  page,
  t,
  admin,
  openApp,
  captureScreen,
}) => {
  const assistant = await admin.inviteAssistant('Abdurrahman Karamustafaoğlu');
  const shortcut = await admin.createShortcut({ label: 'Rinoplasti ve septoplasti revizyonu' });
  for (const currency of ['TRY', 'EUR', 'USD', 'GBP']) {
    await admin.createTransaction({ currency, amount: '9876543.21' });
  }
  const { id } = await assistant.createRecord('/appointments', {
    kind: 'consultation',
    starts_at: '2099-03-04T10:00:00+03:00',
    ends_at: '2099-03-04T11:00:00+03:00',
  });
  for (const changes of [{ starts_at: '2099-03-04T09:30:00+03:00' }, { status: 'cancelled' }]) {
    await assistant.sendRequest('PATCH', `/appointments/${id}`, changes);
  }
  await assistant.createTransaction({
    amount: '1234567.89',
    type: 'expense',
    shortcut_id: shortcut.id,
  });
  await insertSummary(admin);
  await openApp(admin);
  await getButton(page, t('notifications.bellWithUnread')).click();
  await getButton(page, /Abdurrahman, /)
    .first()
    .waitFor();
  await captureScreen('notifications-long');
});

test('the list without content', async ({ page, t, admin, openApp, captureScreen }) => {
  await admin.sendRequest('PATCH', '/me/notification-preferences', { end_of_day: false });
  await openApp(admin);
  const listUrl = `${API_URL}/notifications`;

  await page.route(listUrl, () => undefined);
  await getButton(page, t('notifications.title')).click();
  await page.getByRole('progressbar').waitFor();
  await captureScreen('notifications-loading');

  await page.route(listUrl, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await getButton(page, t('common.tryAgain')).waitFor();
  await captureScreen('notifications-error');

  await page.unroute(listUrl);
  await getButton(page, t('common.tryAgain')).click();
  await getVisibleText(page, t('notifications.empty.title')).waitFor();
  await captureScreen('notifications-empty');
});

test('preferences', async ({ page, t, admin, openApp, captureScreen }) => {
  const preferencesUrl = `${API_URL}/me/notification-preferences`;
  await page.route(preferencesUrl, (route) => route.fulfill({ status: 500 }));
  await openApp(admin);
  await page.goto('/notification-preferences');
  await getButton(page, t('common.tryAgain')).waitFor();
  await captureScreen('notification-preferences-error');
  await page.unroute(preferencesUrl);
  await admin.sendRequest('PATCH', '/me/notification-preferences', { end_of_day: false });

  for (const [suffix, permission] of [
    ['-requestable', { ...GRANTED, status: 'requestable' }],
    ['-denied', { ...GRANTED, status: 'denied' }],
    ['-inexact', { ...GRANTED, allowsExactAlarms: false }],
    ['', GRANTED],
  ] as const) {
    await setNotifierState(page, { permission });
    await page.reload();
    await page.getByRole('switch').first().waitFor();
    await captureScreen(`notification-preferences${suffix}`);
  }

  await goOffline(page);
  await getVisibleText(page, t('common.needsConnection')).waitFor();
  await captureScreen('notification-preferences-offline');
});
