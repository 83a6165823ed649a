import type { Page } from '@playwright/test';

import type { ApiClient } from '../support/apiClient';
import { getButton, getVisibleText, pressDigits, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/network';
import {
  buildImageFile,
  buildImageFiles,
  chooseFromLibrary,
  expectImageLoaded,
  UPLOAD_URL,
} from '../support/photos';

const UPLOADED_TILE = /^Photo, [^.]+$/;
const WAITING_TILE = /^Photo, .+ (Waiting to upload|Uploading)/;
const FAILED_TILE = /^Photo, .+ Upload failed/;

async function openPatientCard(page: Page, member: ApiClient) {
  const patient = await member.createRecord('/patients', { full_name: 'Jonas Weber' });
  await signIn(page, member);
  await page.goto(`/patients/${patient.id}`);
  await getButton(page, 'Add photos').waitFor();
  return patient;
}

test('three photos attached offline upload on reconnect and open full screen', async ({
  page,
  admin,
}) => {
  await openPatientCard(page, admin);
  await goOffline(page);
  await getButton(page, 'Add photos').click();
  await chooseFromLibrary(page, buildImageFiles(3));
  await expect(getButton(page, WAITING_TILE)).toHaveCount(3);

  await goOnline(page);

  await expect.poll(() => admin.listItems('/photos')).toHaveLength(3);
  await getButton(page, 'All 3').click();
  await expect(getButton(page, UPLOADED_TILE)).toHaveCount(3);
  await getButton(page, UPLOADED_TILE).nth(1).click();
  await expect(getVisibleText(page, '2 of 3')).toBeVisible();
  await expectImageLoaded(page.getByRole('img', { name: /^Photo,/ }), 600);
});

test('an offline patient, payment and photos reach a teammate after a restart', async ({
  page,
  secondPage,
  admin,
  assistant,
}) => {
  await signIn(page, assistant);
  await signIn(secondPage, admin);
  await secondPage.getByRole('tab', { name: 'Patients' }).click();
  await goOffline(page);
  await page.getByRole('tab', { name: 'Patients' }).click();
  await getButton(page, 'Add patient').last().click();
  await page.getByLabel('Full name').fill('Chloé Martin');
  await getButton(page, 'Add photos').click();
  await chooseFromLibrary(page, buildImageFiles(3));
  await getButton(page, 'Save').click();
  await getButton(page, 'Payment').click();
  await pressDigits(page, '900');
  await getButton(page, 'Save').click();
  await getButton(page, 'Undo').waitFor();
  await page.reload();
  await expect(getButton(page, WAITING_TILE)).toHaveCount(3);

  await goOnline(page);

  await getButton(secondPage, /^Chloé Martin/).click();
  await expect(getButton(secondPage, /by Elif \+₺900/)).toBeVisible();
  await expect(getButton(secondPage, UPLOADED_TILE)).toHaveCount(3);
  await expectImageLoaded(getButton(secondPage, UPLOADED_TILE).first(), 384);
});

test('the queued photo of a patient whom a teammate deleted stays until it is discarded', async ({
  page,
  admin,
  assistant,
}) => {
  const patient = await openPatientCard(page, assistant);
  await goOffline(page);
  await getButton(page, 'Add photos').click();
  await chooseFromLibrary(page, buildImageFiles(1));
  await getButton(page, WAITING_TILE).waitFor();
  await getButton(page, 'Offline · 1 entry waiting').click();
  await admin.sendRequest('DELETE', `/patients/${patient.id}`);

  await goOnline(page);

  await expect(getVisibleText(page, /^Its record was deleted/)).toBeVisible();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Discard photo').click();
  await expect(getVisibleText(page, 'Everything is sent')).toBeVisible();
});

test('a large image is sent at 2048 pixels, and a small one is not enlarged', async ({
  page,
  admin,
}) => {
  await openPatientCard(page, admin);
  await getButton(page, 'Add photos').click();

  await chooseFromLibrary(page, [
    buildImageFile({ width: 800, height: 600 }),
    buildImageFile({ width: 3200, height: 2400 }),
  ]);

  await expect
    .poll(() => admin.listItems('/photos'))
    .toMatchObject([
      { width: 2048, height: 1536 },
      { width: 800, height: 600 },
    ]);
  // These tiles show the phone's own files.
  await expectImageLoaded(getButton(page, UPLOADED_TILE).first(), 2048);
  await expectImageLoaded(getButton(page, UPLOADED_TILE).last(), 800);
});

test('an upload that times out after it was stored is one photo after two retries', async ({
  page,
  admin,
}) => {
  await openPatientCard(page, admin);
  // A refetched list would show the stored photo as uploaded, without a retry.
  await page.route(/\/photos\?/, () => undefined);
  let lostResponseCount = 0;
  const session = await page.context().newCDPSession(page);
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: UPLOAD_URL, requestStage: 'Response' }],
  });
  session.on('Fetch.requestPaused', async ({ requestId, request }) => {
    if (request.method === 'POST') {
      lostResponseCount += 1;
      await session.send('Fetch.failRequest', { requestId, errorReason: 'TimedOut' });
    } else {
      await session.send('Fetch.continueRequest', { requestId });
    }
  });
  await getButton(page, 'Add photos').click();
  await chooseFromLibrary(page, buildImageFiles(1));

  await getButton(page, FAILED_TILE).click();
  await expect.poll(() => lostResponseCount).toBe(6);
  await getButton(page, FAILED_TILE).waitFor();
  expect(await admin.listItems('/photos')).toHaveLength(1);
  await session.detach();
  await getButton(page, FAILED_TILE).click();

  await expect(getButton(page, UPLOADED_TILE)).toHaveCount(1);
  expect(await admin.listItems('/photos')).toHaveLength(1);
});

test('camera shots, less a retaken one, are saved with a new transaction', async ({
  page,
  admin,
}) => {
  await page.context().grantPermissions(['camera']);
  await signIn(page, admin);
  await getButton(page, 'New transaction').click();
  await pressDigits(page, '250');
  await getButton(page, 'Photo').click();
  await getButton(page, 'Camera').click();

  for (const position of [1, 2, 3]) {
    await getButton(page, 'Take photo').click();
    await getVisibleText(page, `${position} of 10`).waitFor();
  }
  await page.getByRole('radio', { name: 'Review photo 2' }).click();
  await getButton(page, 'Retake').click();
  await getButton(page, 'Done').click();
  await getButton(page, '2 photos').waitFor();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => admin.listItems('/transactions'))
    .toMatchObject([{ amount: '250.00', photo_count: 2 }]);
});
