import type { Page } from '@playwright/test';

import type { ApiClient } from '../support/apiClient';
import { getButton, getVisibleText } from '../support/app';
import { expireTrial } from '../support/database';
import { goOffline } from '../support/network';
import { insertPatients, waitForPatientIndex } from '../support/patients';
import { failRequest } from '../support/routes';
import { test } from '../support/screenshots';

function openPatientsTab(page: Page) {
  return page.getByRole('tab').nth(1).click();
}

async function createFullCard(admin: ApiClient) {
  const patient = await admin.createRecord('/patients', {
    full_name: 'Jonas Weber',
    phone: '+4915100000000',
    email: 'jonas.weber@mail.example',
    country: 'DE',
    birth_date: '1985-06-01',
    clinical_notes: 'Second visit. Speaks German and English. Flies home on Monday.',
  });
  const link = { patient_id: patient.id, currency: 'EUR' };
  const label = 'Hair transplant';
  const charge = await admin.createRecord('/charges', { ...link, label, amount: '3000.00' });
  await admin.createTransaction({
    ...link,
    operation_label: label,
    amount: '600.00',
    charge_id: charge.id,
  });
  await admin.createTransaction({
    patient_id: patient.id,
    type: 'expense',
    operation_label: 'Airport pickup',
    amount: '1200.00',
  });
}

test('list, form and picker', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await openPatientsTab(page);
  await waitForPatientIndex(page);
  await captureScreen('patients');

  await page.getByRole('radio', { name: t('patients.filters.balanceDue') }).click();
  await captureScreen('patients-balance-due');

  await page.getByRole('radio', { name: t('patients.filters.all'), exact: true }).click();
  await page.getByRole('searchbox').fill('Nora Lindqvist');
  await captureScreen('patients-no-results');

  await getButton(page, t('patients.addAsNew')).click();
  await page.locator('input[inputmode=tel]').fill('0532 000 00');
  await captureScreen('patient-form-matches');

  await getButton(page, new RegExp(`^${t('patients.fields.country')}:`)).click();
  await captureScreen('patient-form-country');

  await page.goto('/transactions/new');
  await getButton(page, new RegExp(t('entry.patient.choose'))).click();
  await captureScreen('patient-picker');

  await page.getByRole('searchbox').fill('Weber');
  await captureScreen('patient-picker-search');

  await getButton(page, new RegExp(t('patients.addAsNew'))).click();
  await captureScreen('patient-picker-add');
});

test('card', async ({ page, t, admin, openApp, captureScreen }) => {
  await createFullCard(admin);
  await openApp(admin);
  await openPatientsTab(page);
  await getButton(page, /^Jonas Weber/).click();
  await getButton(page, /^Airport pickup/).waitFor();
  await captureScreen('patient-card');

  await getButton(page, t('patients.card.message')).click();
  await captureScreen('patient-card-message');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('patients.deletion.action')).click();
  await captureScreen('patient-card-deletion');

  await getButton(page, t('common.cancel')).click();
  await captureScreen('patient-card-end');

  await getButton(page, t('patients.form.editTitle')).click();
  await captureScreen('patient-form-edit');
});

test('the first patient, added offline', async ({ page, t, admin, openApp, captureScreen }) => {
  await openApp(admin);
  await openPatientsTab(page);
  await waitForPatientIndex(page);
  await captureScreen('patients-empty');

  await getButton(page, t('patients.add')).click();
  await page.getByLabel(t('common.email')).fill('nora');
  await getButton(page, t('common.save')).click();
  await captureScreen('patient-form-errors');

  await page.getByLabel(t('common.email')).clear();
  await page.getByLabel(t('patients.fields.full_name')).fill('Nora Lindqvist');
  await goOffline(page);
  await getButton(page, t('common.save')).click();
  await getButton(page, t('sync.offlineWithCount', { count: 1 })).waitFor();
  await captureScreen('patient-card-offline');

  await getButton(page, t('common.back')).click();
  await captureScreen('patients-pending');
});

test('a large clinic offline', async ({ page, t, admin, openApp, captureScreen }) => {
  await insertPatients(admin, 2500);
  await openApp(admin);
  await openPatientsTab(page);
  await waitForPatientIndex(page);
  await goOffline(page);
  await page.getByRole('searchbox').fill('999');
  await getVisibleText(page, t('patients.incomplete.offline')).waitFor();
  await captureScreen('patients-offline');
});

test('loading', async ({ page, admin, openApp, captureScreen }) => {
  await page.route(/\/patients[/?]/, () => undefined);
  await openApp(admin);
  await openPatientsTab(page);
  await captureScreen('patients-loading');
});

test('load failure', async ({ page, t, admin, openApp, captureScreen }) => {
  await page.route(/\/patients[/?]/, failRequest);
  await openApp(admin);
  await openPatientsTab(page);
  await getButton(page, t('common.tryAgain')).waitFor();
  await captureScreen('patients-error');
});

test('read-only, with a long name and seven-digit amounts', async ({
  page,
  t,
  admin,
  openApp,
  captureScreen,
}) => {
  const patient = await admin.createRecord('/patients', {
    full_name: 'Maximiliane Alexandra von Hohenzollern-Sigmaringen',
    country: 'AE',
  });
  const label = 'Rinoplasti ve septoplasti';
  for (const currency of ['TRY', 'EUR', 'USD', 'GBP']) {
    const link = { patient_id: patient.id, currency };
    await admin.createTransaction({ ...link, amount: '9876543.21' });
    await admin.createRecord('/charges', { ...link, label, amount: '1250000.50' });
  }
  await expireTrial(admin.me.clinic.id);
  await openApp(admin);
  await openPatientsTab(page);
  await getButton(page, /^Maximiliane/).waitFor();
  await captureScreen('patients-read-only');

  await getButton(page, /^Maximiliane/).click();
  await captureScreen('patient-card-read-only');

  await page
    .getByRole('heading', { name: t('patients.fields.clinical_notes') })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen('patient-card-totals');
});
