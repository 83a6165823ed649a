import type { Page } from '@playwright/test';

import { getButton, getVisibleText, pressDigits, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/network';

const HAIR_TRANSPLANT = { label: 'Hair transplant', amount: '3000.00', currency: 'EUR' };

async function openPatientCard(page: Page) {
  await page.getByRole('tab', { name: 'Patients' }).click();
  await getButton(page, /^Jonas Weber/).click();
}

async function addChargeFromShortcut(page: Page) {
  await getButton(page, 'Add agreed price').click();
  await getButton(page, 'Hair transplant €3,000').click();
  await getButton(page, 'Save').click();
}

async function startPayment(page: Page) {
  await getButton(page, 'Payment').click();
  await page.getByRole('checkbox', { name: /Hair transplant/ }).click();
}

test('a deposit in pounds and cash in euros settle a charge, and a refund reopens it', async ({
  page,
  admin,
}) => {
  await admin.createShortcut(HAIR_TRANSPLANT);
  await admin.createRecord('/patients', { full_name: 'Jonas Weber' });
  await signIn(page, admin);
  await openPatientCard(page);
  await addChargeFromShortcut(page);

  await startPayment(page);
  await getButton(page, /^Currency/).click();
  await page.getByRole('radio', { name: 'Pound sterling' }).click();
  await pressDigits(page, '500');
  await getButton(page, /^Counts as/).click();
  await page.getByRole('dialog', { name: 'How much in EUR?' }).waitFor();
  await pressDigits(page, '580');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await startPayment(page);
  await getButton(page, 'Fill in the remaining €2,420').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Hair transplant Paid Paid €3,000 Agreed €3,000')).toBeVisible();

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByRole('radio', { name: /GBP net.*£500/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /EUR net.*€2,420/ })).toBeVisible();

  await openPatientCard(page);
  await getButton(page, /Agreed €3,000/).click();
  await getButton(page, 'Record a refund').click();
  await pressDigits(page, '200');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '€200 left to pay')).toBeVisible();
  await expect.poll(() => admin.listItems('/charges')).toMatchObject([{ balance: '200.00' }]);
});

test('a charge is added offline and an earlier deposit is applied from the card', async ({
  page,
  admin,
}) => {
  await admin.createShortcut(HAIR_TRANSPLANT);
  const patient = await admin.createRecord('/patients', { full_name: 'Jonas Weber' });
  await admin.createTransaction({
    patient_id: patient.id,
    amount: '600.00',
    currency: 'EUR',
    operation_label: 'Deposit',
  });
  await signIn(page, admin);
  await openPatientCard(page);
  await getButton(page, /^Deposit.*Cash/).waitFor();
  await goOffline(page);

  await addChargeFromShortcut(page);
  await getButton(page, 'Apply an earlier payment').click();
  await getButton(page, /^€600/).click();

  await expect(getVisibleText(page, '€2,400 left to pay')).toBeVisible();
  await goOnline(page);
  await expect.poll(() => admin.listItems('/charges')).toMatchObject([{ balance: '2400.00' }]);
});

test('a clinic without charges sees only the button that adds one', async ({ page, admin }) => {
  const chargeTexts = getVisibleText(page, /agreed|balance|left to pay|owe|earlier payment/i);
  const patient = await admin.createRecord('/patients', { full_name: 'Jonas Weber' });
  await admin.createTransaction({ patient_id: patient.id });
  await signIn(page, admin);

  await page.getByRole('tab', { name: 'Reports' }).click();
  await getVisibleText(page, 'Cash').waitFor();
  await expect(chargeTexts).toHaveCount(0);

  await page.getByRole('tab', { name: 'Patients' }).click();
  await getButton(page, /^Jonas Weber/).waitFor();
  await expect(chargeTexts).toHaveCount(0);

  await getButton(page, /^Jonas Weber/).click();
  await expect(chargeTexts).toHaveText(['Add agreed price']);

  await getButton(page, 'Payment').click();
  await getButton(page, 'Remove patient').waitFor();
  await expect(chargeTexts).toHaveCount(0);
});
