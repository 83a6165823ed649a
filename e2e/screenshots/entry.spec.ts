import { getButton, pressDigits } from '../support/app';
import { test } from '../support/screenshots';

test('entry from a shortcut', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await getButton(page, /^Hair transplant €/).click();
  await captureScreen('entry');

  await getButton(page, t('common.keypad.plus')).click();
  await pressDigits(page, '150');
  await captureScreen('entry-sum');

  const sheetButtons = {
    currency: t('common.currency'),
    payment: t('common.paymentMethod'),
    time: t('entry.time.title'),
    note: t('common.note'),
    options: t('common.moreOptions'),
  };
  for (const [name, label] of Object.entries(sheetButtons)) {
    await getButton(page, new RegExp(`^${label}`)).click();
    await captureScreen(`entry-${name}`);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('common.close') })
      .click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  await getButton(page, t('common.close')).click();
  await captureScreen('entry-discard');
});

test('manual entry', async ({ page, t, admin, openApp, captureScreen }) => {
  await openApp(admin);
  await getButton(page, t('entry.title')).click();
  await getButton(page, t('common.save')).click();
  await captureScreen('entry-no-amount');
});
