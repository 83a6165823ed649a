import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { ApiClient } from '../support/apiClient';
import { getButton, getVisibleText, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/network';
import { insertPatients, waitForPatientIndex } from '../support/patients';
import { uploadPhoto } from '../support/photos';

async function openPatients(page: Page, member: ApiClient) {
  await signIn(page, member);
  await page.getByRole('tab', { name: 'Patients' }).click();
}

async function openCard(page: Page, member: ApiClient) {
  await openPatients(page, member);
  await getButton(page, /^Jonas Weber/).click();
}

async function writeNotesOffline(page: Page, notes: string) {
  await goOffline(page);
  await getButton(page, /^Add notes/).click();
  await page.getByRole('textbox').fill(notes);
  await getButton(page, 'Save').click();
  await getButton(page, 'Offline · 1 entry waiting').waitFor();
}

test('a new patient is stored with every field, and their card opens', async ({ page, admin }) => {
  await openPatients(page, admin);
  await getButton(page, 'Add patient').click();
  await page.getByLabel('Full name').fill('Jonas Weber');
  await page.getByRole('textbox', { name: 'Phone' }).fill('0151 0000 0000');
  await getButton(page, /^Country/).click();
  await page.getByLabel('Search countries').fill('alman');
  await page.getByRole('radio', { name: 'Germany' }).click();
  await page.getByLabel('E-mail address').fill('jonas@mail.example');
  await getButton(page, /^Date of birth/).click();
  await page.locator('input[type=date]').fill('1985-06-01');
  await getButton(page, 'Select').click();
  await page.getByLabel('Clinical notes').fill('Second visit.');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Jonas Weber' })).toBeVisible();
  await expect
    .poll(() => admin.listItems('/patients'))
    .toMatchObject([
      {
        phone: '+4915100000000',
        country: 'DE',
        email: 'jonas@mail.example',
        birth_date: '1985-06-01',
        clinical_notes: 'Second visit.',
      },
    ]);
});

test("a teammate's new patient appears without a refresh", async ({ page, admin, assistant }) => {
  await openPatients(page, admin);
  await getVisibleText(page, 'Add your first patient').waitFor();

  await assistant.createRecord('/patients', { full_name: 'Jonas Weber' });

  await expect(getButton(page, /^Jonas Weber/)).toBeVisible();
});

test('search works after an offline restart', async ({ page, admin }) => {
  await admin.createRecord('/patients', { full_name: 'İsmail Işık', phone: '+90 532 000 00 01' });
  await admin.createRecord('/patients', { full_name: 'İsmail Kaya' });
  await openPatients(page, admin);
  await waitForPatientIndex(page);
  await goOffline(page);
  await page.reload();

  await page.getByRole('searchbox').fill('ISMAIL 0532 000');

  await expect(getButton(page, /^İsmail/)).toHaveText([/İsmail Işık/]);
});

test.describe('with more patients than the offline index holds', () => {
  test.beforeEach(async ({ page, admin }) => {
    await insertPatients(admin, 2500);
    await openPatients(page, admin);
    await getVisibleText(page, '2,500 patients').waitFor();
  });

  test('the server finds the least recently active one', async ({ page }) => {
    await page.getByRole('searchbox').fill('hasta 0199');

    await expect(getButton(page, /^Hasta/)).toHaveText([/Hasta 0199/]);
  });

  test('scrolling loads the next page', async ({ page }) => {
    await getButton(page, 'Hasta 0001').hover();

    await expect(async () => {
      await page.mouse.wheel(0, 500);
      await expect(getButton(page, 'Hasta 0060')).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [50] });
  });

  test('offline search reaches the 2,000th most recent one', async ({ page }) => {
    await goOffline(page);

    await page.getByRole('searchbox').fill('hasta 0501');

    await expect(getButton(page, /^Hasta/)).toHaveText([/Hasta 0501/]);
  });
});

test("Export downloads a ZIP archive of the patient's data and photos", async ({ page, admin }) => {
  const patient = await admin.createRecord('/patients', { full_name: 'Jonas Weber' });
  const photo = await uploadPhoto(admin, 'patient', patient);
  await openCard(page, admin);
  const downloadStarted = page.waitForEvent('download');

  await getButton(page, 'Export patient data').click();

  const download = await downloadStarted;
  const archive = await readFile(await download.path(), 'latin1');
  expect(download.suggestedFilename()).toMatch(/^vezne-patient-[\d-]+\.zip$/);
  expect(archive).toContain('data/patients.json');
  expect(archive).toContain(`${photo.id}.jpg`);
});

test('a deleted patient leaves the list and their payment stays', async ({ page, admin }) => {
  const patient = await admin.createRecord('/patients', { full_name: 'Jonas Weber' });
  await admin.createTransaction({ patient_id: patient.id });
  await openCard(page, admin);

  await getButton(page, 'Delete patient').click();
  await getButton(page, 'Delete for good').click();

  await expect(getVisibleText(page, 'Add your first patient')).toBeVisible();
  expect(await admin.listItems('/transactions')).toMatchObject([{ patient_id: null }]);
});

test("a link to another clinic's patient shows no patient", async ({ page, admin }) => {
  const patient = await admin.createRecord('/patients', { full_name: 'Jonas Weber' });
  await signIn(page, await ApiClient.registerClinic({ name: 'Ege Clinic' }));

  await page.goto(`/patients/${patient.id}`);

  await expect(getVisibleText(page, 'This record is gone')).toBeVisible();
});

test('a phone edit and an offline notes edit are both kept', async ({
  page,
  secondPage,
  admin,
  assistant,
}) => {
  await admin.createRecord('/patients', { full_name: 'Jonas Weber' });
  await openCard(secondPage, assistant);
  await writeNotesOffline(secondPage, 'Second visit.');
  await openCard(page, admin);
  await getButton(page, 'Edit patient').click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('0532 000 00 01');
  await getButton(page, 'Save').click();

  await goOnline(secondPage);

  await expect
    .poll(() => admin.listItems('/patients'))
    .toMatchObject([{ phone: '+905320000001', clinical_notes: 'Second visit.' }]);
});

test('the second member to edit the notes sees both texts', async ({ page, admin, assistant }) => {
  const patient = await admin.createRecord('/patients', { full_name: 'Jonas Weber' });
  await openCard(page, assistant);
  await writeNotesOffline(page, 'Second visit.');
  await admin.sendRequest('PATCH', `/patients/${patient.id}`, { clinical_notes: 'Flies Monday.' });

  await goOnline(page);

  await expect(page.getByRole('radio', { name: /^Yours.*Second visit\./ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Teammate’s.*Flies Monday\./ })).toBeVisible();
});
