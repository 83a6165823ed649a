import { getButton } from '../support/app';
import { goOffline } from '../support/network';
import { test } from '../support/screenshots';

test('log and filters', async ({ page, t, admin, assistant, openApp, captureScreen }) => {
  await openApp(admin);
  await admin.createShortcut();
  const patient = await assistant.createRecord('/patients', { full_name: 'Jonas Weber' });
  await assistant.createRecord('/appointments', {
    kind: 'surgery',
    patient_id: patient.id,
    starts_at: '2027-03-22T10:00:00+03:00',
    ends_at: '2027-03-22T14:00:00+03:00',
  });
  await assistant.sendRequest('PATCH', `/patients/${patient.id}`, { phone: '+49 30 901820' });
  await admin.sendRequest('POST', '/exports', {
    kind: 'transactions',
    start_date: '2026-12-01',
    end_date: '2026-12-31',
  });
  const expense = await assistant.createTransaction({
    type: 'expense',
    operation_label: 'Supplies',
  });
  await assistant.sendRequest('DELETE', `/transactions/${expense.id}`);
  const payment = await assistant.createTransaction({
    operation_label: 'Hair transplant',
    amount: '2000.00',
    currency: 'EUR',
    patient_id: patient.id,
  });
  await admin.sendRequest('PATCH', `/transactions/${payment.id}`, { amount: '2400.00' });
  await getButton(page, t('today.activityLog')).click();
  await getButton(page, t('activity.restore')).waitFor();
  await captureScreen('activity');

  await getButton(page, t('activity.entity')).click();
  const photoOption = page.getByRole('radio', { name: t('activity.entities.photo') });
  await photoOption.waitFor();
  await captureScreen('activity-entity-filter');

  await photoOption.click();
  await getButton(page, t('activity.showAll')).waitFor();
  await captureScreen('activity-no-results');

  await getButton(page, t('activity.showAll')).click();
  await goOffline(page);
  await getButton(page, t('common.offline')).waitFor();
  await captureScreen('activity-offline');
});

test('automatic entries', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await getButton(page, t('today.activityLog')).click();
  await getButton(page, t('common.member')).click();
  await page.getByRole('radio', { name: t('common.automatic') }).click();
  await getButton(page, new RegExp(`^${t('common.automatic')} `))
    .first()
    .waitFor();
  await captureScreen('activity-automatic');
});

test('log without rows', async ({ page, t, admin, openApp, captureScreen }) => {
  await page.route(/\/activity-events/, () => undefined);
  await openApp(admin);
  await getButton(page, t('today.activityLog')).click();
  await getButton(page, t('activity.entity')).waitFor();
  await captureScreen('activity-loading');

  await page.route(/\/activity-events/, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await getButton(page, t('common.tryAgain')).waitFor();
  await captureScreen('activity-error');
});
