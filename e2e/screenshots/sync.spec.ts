import { getButton, getVisibleText, pressDigits } from '../support/app';
import { goOffline, goOnline } from '../support/network';
import { test } from '../support/screenshots';

test('conflicting, rejected and pending entries', async ({
  page,
  t,
  admin,
  assistant,
  openApp,
  captureScreen,
}) => {
  const { id } = await assistant.createTransaction({ note: 'Receipt given.' });
  await admin.createShortcut({ label: 'PRP session', amount: '150.00', currency: 'EUR' });
  await openApp(assistant);
  await page.goto('/unsent');
  await getVisibleText(page, t('sync.unsent.empty.title')).waitFor();
  await captureScreen('sync-empty');

  await page.goto(`/transactions/${id}/edit`);
  await pressDigits(page, '1750');
  await getButton(page, t('common.note')).click();
  await page.getByRole('textbox').fill('Receipt given. Paid the difference in cash.');
  await getButton(page, t('common.done')).click();
  await admin.sendRequest('PATCH', `/transactions/${id}`, {
    amount: '1200.00',
    note: 'Discount agreed.',
  });
  await getButton(page, t('common.save')).click();
  await page
    .getByRole('radio', { name: t('sync.conflict.mine') })
    .first()
    .click();
  await page.getByRole('radio', { name: t('sync.conflict.both') }).click();
  await captureScreen('sync-conflict');

  await getButton(page, t('sync.conflict.later')).click();
  await page.route(
    '**/transactions',
    (route) =>
      route.fulfill({
        status: 422,
        json: { code: 'validation_failed', message: '', field: 'occurred_at' },
      }),
    { times: 1 },
  );
  await getButton(page, /^PRP session €/).click();
  await getButton(page, t('common.save')).click();
  await getButton(page, t('sync.rejectedCount', { count: 2 })).waitFor();
  await captureScreen('sync-today-rejected');

  await goOffline(page);
  await getButton(page, /^PRP session €/).click();
  await getButton(page, t('common.save')).click();
  await getButton(page, t('sync.offlineWithCount', { count: 3 })).click();
  await getButton(page, t('common.undo')).waitFor({ state: 'detached' });
  await captureScreen('sync-unsent');

  await admin.sendRequest('DELETE', `/members/${assistant.me.member.id}/sessions`);
  await goOnline(page);
  await getVisibleText(page, t('sync.signedOut.title', { count: 3 })).waitFor();
  await captureScreen('sync-signed-out');
});
