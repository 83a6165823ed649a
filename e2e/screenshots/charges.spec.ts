import { getButton, pressDigits } from '../support/app';
import { test } from '../support/screenshots';

test('an agreed price', async ({ page, t, admin, openApp, captureScreen }) => {
  const price = { label: 'Hair transplant', amount: '3000.00', currency: 'EUR' };
  await admin.createShortcut();
  const shortcut = await admin.createShortcut({ ...price, icon: 'scissors', color: 'violet' });
  const patient = await admin.createRecord('/patients', { full_name: 'Harry Bennett' });
  const links = { patient_id: patient.id, shortcut_id: shortcut.id };
  const charge = await admin.createRecord('/charges', {
    ...price,
    ...links,
    note: 'Includes two nights at the hotel.',
  });
  await admin.createTransaction({
    ...links,
    charge_id: charge.id,
    operation_label: 'Deposit',
    amount: '500.00',
    currency: 'GBP',
    applied_amount: '580.00',
  });
  await openApp(admin);

  await page.goto(`/charges/${charge.id}`);
  await getButton(page, /^Deposit/).waitFor();
  await captureScreen('charge');

  await admin.createTransaction({ patient_id: patient.id });
  await getButton(page, t('charges.detail.applyPayment')).click();
  await getButton(page, /Consultation/).waitFor();
  await captureScreen('charge-apply-payment');

  await getButton(page, /Consultation/).click();
  await pressDigits(page, '30');
  await captureScreen('charge-coverage');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('charges.detail.recordPayment')).click();
  await getButton(page, new RegExp(`^${t('common.currency')}`)).click();
  await page.getByRole('radio', { name: t('common.currencies.GBP') }).click();
  await getButton(page, t('common.save')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.done') })
    .click();
  await captureScreen('charge-entry-other-currency');

  await page.goto(`/charges/new?patientId=${patient.id}`);
  await getButton(page, /^Hair transplant/).click();
  await captureScreen('charge-form');
});

test('a payment by a patient with a balance', async ({ page, t, openApp, captureScreen }) => {
  const demoAdmin = await openApp();
  const [charge] = await demoAdmin.listItems<{ patient_id: string }>('/charges?balance_due=true');
  const patient = await demoAdmin.sendRequest<{ full_name: string }>(
    'GET',
    `/patients/${charge.patient_id}`,
  );
  await getButton(page, /^Hair transplant €/).click();
  await getButton(page, new RegExp(t('entry.patient.choose'))).click();
  await page.getByRole('searchbox').fill(patient.full_name);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${patient.full_name}`) })
    .click();
  await page.getByRole('checkbox', { checked: true }).waitFor();
  await captureScreen('charge-entry');
});
