import { getButton, pressDigits } from '../support/app';
import { expect, test } from '../support/screenshots';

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

test('40 shortcuts and long values', async ({ page, t, admin, openApp, captureScreen }) => {
  for (let index = 1; index <= 40; index += 1) {
    await admin.createShortcut({
      label: `Rinoplasti ve septoplasti ${index}`,
      amount: '1250000.50',
    });
  }
  const patient = await admin.createRecord('/patients', {
    full_name: 'Maximiliane Wolfeschlegelsteinhausen',
  });
  const charge = await admin.createRecord('/charges', {
    patient_id: patient.id,
    label: 'Rinoplasti ve septoplasti revizyon ameliyatı',
    amount: '9876543.21',
    currency: 'TRY',
  });
  await admin.createTransaction({ patient_id: patient.id });
  await openApp(admin);
  await getButton(page, /^Rinoplasti ve septoplasti 29 ₺/).click();
  await expect(getButton(page, t('common.save'))).toBeVisible();
  await expect(getButton(page, /^Rinoplasti ve septoplasti 29 ₺/)).toBeInViewport({ ratio: 1 });
  await captureScreen('entry-many-shortcuts');

  await getButton(page, new RegExp(t('entry.patient.choose'))).click();
  await getButton(page, /^Maximiliane/).click();
  await page.getByRole('checkbox').click();
  await captureScreen('entry-long-values');

  await page.goto(`/charges/${charge.id}`);
  await getButton(page, /Maximiliane/).waitFor();
  await captureScreen('charge-long-values');

  await getButton(page, /Maximiliane/).click();
  await getButton(page, t('charges.add')).waitFor();
  await captureScreen('charge-unapplied-payment');
});
