import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { ApiClient } from '../support/apiClient';
import { enterMailedCode, getButton, getVisibleText, signIn } from '../support/app';
import { expireTrial, runSql } from '../support/database';
import { API_URL, APP_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openMoreRow, signInAndOpenMoreRow } from '../support/more';
import { uploadPhoto } from '../support/photos';
import { addVirtualAuthenticator, enableAppLock } from '../support/security';

/** react-native-web derives AppState from document.visibilityState. */
async function setVisibilityState(page: Page, state: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

async function confirmDeletion(page: Page, member: ApiClient, buttonName: string) {
  await getButton(page, 'E-mail me a code').click();
  await enterMailedCode(page, member.me.member.email);
  await getButton(page, buttonName).click();
}

test('an enrolled passkey signs its member in after a sign-out', async ({ page, admin }) => {
  await admin.createTransaction();
  await addVirtualAuthenticator(page);
  await signIn(page, admin);
  await getButton(page, 'Add a passkey').click();
  await getVisibleText(page, 'Passkey added').waitFor();
  await openMoreRow(page, 'Sign out');

  await getButton(page, 'Use a passkey').click();

  await expect(getButton(page, /by Selin \+₺1,500/)).toBeVisible();
});

test('a revoked device returns to sign-in without being touched', async ({
  page,
  secondPage,
  admin,
}) => {
  await signIn(secondPage, admin);
  await signInAndOpenMoreRow(page, admin, 'Security');

  await getButton(page, 'Sign out Browser preview').click();
  await getButton(page, 'Sign out device').click();

  await expect(getVisibleText(secondPage, /You were signed out/)).toBeVisible();
  await expect(getButton(page, 'Sign out Browser preview')).toBeHidden();
});

test('an administrator signs a member out everywhere', async ({
  page,
  secondPage,
  admin,
  assistant,
}) => {
  await signIn(secondPage, assistant);
  await signIn(page, admin);
  await page.goto(`/staff/${assistant.me.member.id}`);

  await getButton(page, /^Sign out everywhere/).click();
  await getButton(page, 'Sign out all devices').click();

  await expect(getVisibleText(secondPage, /You were signed out/)).toBeVisible();
});

test('the app lock covers an open sheet', async ({ page, admin }) => {
  await signInAndOpenMoreRow(page, admin, 'Security');
  await enableAppLock(page);
  await getButton(page, /^Lock after leaving/).click();
  await page.getByRole('radio', { name: 'Immediately' }).click();
  await getButton(page, 'Sign out Unknown device').click();
  await getVisibleText(page, 'Sign out this device?').waitFor();

  await setVisibilityState(page, 'hidden');
  await setVisibilityState(page, 'visible');

  await expect(getButton(page, 'Unlock')).toBeVisible();
  await expect(getVisibleText(page, 'Sign out this device?')).toBeHidden();
});

test('the records of a deleted account show "Former member"', async ({
  page,
  secondPage,
  admin,
  assistant,
}) => {
  await assistant.createTransaction();
  await signIn(secondPage, admin);
  await signInAndOpenMoreRow(page, assistant, 'Security');
  await getButton(page, 'Delete my account').click();

  await confirmDeletion(page, assistant, 'Delete account permanently');

  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
  await expect(getButton(secondPage, /Former member \+₺1,500/)).toBeVisible();
});

test('a read-only clinic downloads as a ZIP of its records and photos', async ({ page, admin }) => {
  const patient = await admin.createRecord('/patients', { full_name: 'Jonas Weber' });
  const photo = await uploadPhoto(admin, 'patient', patient);
  await expireTrial(admin.me.clinic.id);
  await signInAndOpenMoreRow(page, admin, 'Security');
  const downloadStarted = page.waitForEvent('download');

  await getButton(page, /^Export clinic data/).click();

  // A ZIP's entry names are not compressed.
  const archive = await readFile(await (await downloadStarted).path(), 'latin1');
  expect(archive).toContain('data/patients.json');
  expect(archive).toContain(`photos/patient/${patient.id}/${photo.id}.jpg`);
});

test('a read-only clinic can be deleted', async ({ page, admin }) => {
  const clinicId = admin.me.clinic.id;
  await expireTrial(clinicId);
  await signInAndOpenMoreRow(page, admin, 'Security');
  await getButton(page, 'Delete the clinic').click();

  await confirmDeletion(page, admin, 'Delete clinic permanently');

  await expect(getVisibleText(page, 'The clinic was deleted')).toBeVisible();
  expect(await runSql('SELECT id FROM clinics WHERE id = $1', [clinicId])).toEqual([]);
});

test('the app contacts no host but its server', async ({ page, admin }) => {
  const contactedHosts = new Set<string>();
  page.context().on('request', (request) => contactedHosts.add(new URL(request.url()).host));
  page.on('websocket', (socket) => contactedHosts.add(new URL(socket.url()).host));
  const patient = await admin.createRecord('/patients', {
    full_name: 'Jonas Weber',
    country: 'DE',
  });
  await admin.createTransaction({ patient_id: patient.id });
  await uploadPhoto(admin, 'patient', patient);

  await signIn(page, admin);
  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
  }
  await getButton(page, 'Security').click();
  await getButton(page, 'Privacy').click();
  const thumbnailResponse = page.waitForResponse(/\/photos\/file/);
  await page.goto(`/patients/${patient.id}`);
  await thumbnailResponse;

  // APP_URL serves the bundle, which a phone has installed.
  contactedHosts.delete(new URL(APP_URL).host);
  expect([...contactedHosts]).toEqual([new URL(API_URL).host]);
});
