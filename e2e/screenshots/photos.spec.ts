import type { Page } from '@playwright/test';

import type { PhotoOwnerType, PhotoRead } from '@/api/generated/api.schemas';

import type { ApiClient } from '../support/apiClient';
import { getButton, getVisibleText } from '../support/app';
import { expireTrial } from '../support/database';
import { goOffline } from '../support/network';
import { buildImageFiles, chooseFromLibrary, UPLOAD_URL, uploadPhoto } from '../support/photos';
import { failRequest } from '../support/routes';
import { test } from '../support/screenshots';

const TILE_NAME = /^(Photo|Fotoğraf), /;
const LIST_URL = /\/photos\?/;
const LONG_NAME = 'Maximiliane Charlotte von Hohenberg-Karaosmanoğlu';

async function findDemoOwnerId(member: ApiClient, ownerType: PhotoOwnerType) {
  const [photo] = await member.listItems<PhotoRead>(`/photos?owner_type=${ownerType}`);
  return photo.owner_id;
}

function getTile(page: Page, index: number) {
  return getButton(page, TILE_NAME).nth(index);
}

/** The permission request gets a stream, and the viewfinder's request after it fails. */
function simulateBusyCamera(page: Page) {
  return page.evaluate(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = (constraints) =>
      constraints?.video === true
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException('Device in use', 'NotReadableError'));
  });
}

test('gallery, viewer and comparison', async ({ page, t, openApp, captureScreen }) => {
  await page.goto(`/patients/${await findDemoOwnerId(await openApp(), 'patient')}`);
  await getTile(page, 0).scrollIntoViewIfNeeded();
  await captureScreen('photos-patient-card');

  await getButton(page, t('photos.seeAll', { count: 7 })).click();
  await getButton(page, t('photos.compare.action')).waitFor();
  await captureScreen('photos-gallery');

  await getTile(page, 2).click();
  await page.getByRole('img', { name: TILE_NAME }).locator('img').nth(1).waitFor();
  await captureScreen('photos-viewer');
  await getButton(page, t('common.delete')).click();
  await captureScreen('photos-viewer-delete');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('common.back')).click();

  await getButton(page, t('photos.compare.action')).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(4).click();
  await captureScreen('photos-gallery-selection');
  await getButton(page, t('photos.compare.action')).click();
  await page.getByRole('slider').locator('img').nth(3).waitFor();
  await captureScreen('photos-compare-slider');
  await page.getByRole('radio', { name: t('photos.compare.layouts.sideBySide') }).click();
  await captureScreen('photos-compare-side-by-side');
});

test("a transaction's note and receipt", async ({ page, t, openApp, captureScreen }) => {
  await page.goto(`/transactions/${await findDemoOwnerId(await openApp(), 'transaction')}`);
  await getTile(page, 0).scrollIntoViewIfNeeded();
  await captureScreen('photos-note-card');

  await getButton(page, new RegExp(`^(${t('photos.note.add')}|${t('photos.note.edit')})`)).click();
  await page.getByRole('textbox').fill('Balance after the deposit. Receipt given at the desk.');
  await captureScreen('photos-note-editor');
  await getButton(page, t('common.close')).click();
  await captureScreen('photos-note-discard');
  await getButton(page, t('common.discard.confirm')).click();

  // Stands in for the phone's image cache, which has the thumbnail. A browser obeys no-store.
  await page.route(/\/photos\/file\?/, (route) => route.continue());
  await goOffline(page);
  await getTile(page, 0).click();
  await getVisibleText(page, t('photos.viewer.previewOffline')).waitFor();
  await captureScreen('photos-viewer-offline');
});

test('camera and drafts', async ({ page, t, admin, openApp, captureScreen }) => {
  await openApp(admin);
  await page.goto('/transactions/new');
  await getButton(page, t('photos.photo')).click();
  await captureScreen('photos-sources');
  await getButton(page, t('photos.sources.camera')).click();
  await getButton(page, t('common.openSettings')).waitFor();
  await captureScreen('photos-camera-denied');
  await getButton(page, t('common.close')).click();

  await page.context().grantPermissions(['camera']);
  await getButton(page, t('photos.photo')).click();
  await getButton(page, t('photos.sources.camera')).click();
  for (const position of [1, 2]) {
    await getButton(page, t('photos.camera.shutter')).click();
    await page.getByRole('radio', { name: t('photos.camera.reviewShot', { position }) }).waitFor();
  }
  await getButton(page, t('photos.camera.flash.off')).click();
  // The fake device's picture moves, and a screenshot waits for a still screen.
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
  await captureScreen('photos-camera');
  await page.getByRole('radio').first().click();
  await captureScreen('photos-camera-review');
  await getButton(page, t('photos.camera.keep')).click();
  await getButton(page, t('common.done')).click();

  await getButton(page, t('common.photoCount', { count: 2 })).click();
  await chooseFromLibrary(page, buildImageFiles(9), t('photos.sources.library'));
  await getButton(page, t('common.photoCount', { count: 10 })).click();
  await captureScreen('photos-sources-limit');
});

test('sources that are slow, denied or failing', async ({
  page,
  t,
  admin,
  openApp,
  captureScreen,
}) => {
  await openApp(admin);
  await page.goto('/transactions/new');
  await page.evaluate(() => localStorage.setItem('dev.photoLibraryAccess', 'denied'));
  await getButton(page, t('photos.photo')).click();
  await getButton(page, t('photos.sources.library')).click();
  await getButton(page, t('common.openSettings')).waitFor();
  await captureScreen('photos-library-denied');
  await getButton(page, t('common.close')).click();

  await page.context().grantPermissions(['camera']);
  await simulateBusyCamera(page);
  await getButton(page, t('photos.photo')).click();
  await getButton(page, t('photos.sources.camera')).click();
  await getVisibleText(page, t('photos.camera.unavailable.title')).waitFor();
  await captureScreen('photos-camera-failed');
  await getButton(page, t('common.close')).click();

  await page.evaluate(() => {
    localStorage.removeItem('dev.photoLibraryAccess');
    // The JPEG encoder never completes.
    HTMLCanvasElement.prototype.toBlob = () => undefined;
  });
  await getButton(page, t('photos.photo')).click();
  await chooseFromLibrary(page, buildImageFiles(3), t('photos.sources.library'));
  await getVisibleText(page, t('photos.preparing', { position: 1, total: 3 })).waitFor();
  await captureScreen('photos-preparing');
});

test('a photo list that is unavailable', async ({ page, t, admin, openApp, captureScreen }) => {
  const patient = await admin.createRecord('/patients', { full_name: 'Jonas Weber' });
  const transaction = await admin.createTransaction({ patient_id: patient.id });
  await uploadPhoto(admin, 'patient', patient);
  await uploadPhoto(admin, 'transaction', transaction);
  await openApp(admin);
  await page.route(LIST_URL, failRequest);
  await page.goto(`/patients/${patient.id}`);
  // A refetch remounts the banner. Unlike scrollIntoViewIfNeeded, hover retries after that.
  await getVisibleText(page, t('photos.listFailed')).hover();
  await captureScreen('photos-list-failed');

  await page.unroute(LIST_URL);
  await goOffline(page);
  await getButton(page, /^Consultation/).click();
  await getVisibleText(page, t('photos.listOffline')).hover();
  await captureScreen('photos-list-offline');
});

test('uploads that fail, run and wait', async ({ page, t, admin, openApp, captureScreen }) => {
  await openApp(admin);
  await page.route(UPLOAD_URL, () => undefined);
  await page.route(UPLOAD_URL, (route) => route.abort('timedout'), { times: 3 });
  await page.goto('/patients/new');
  await page.getByLabel(t('patients.fields.full_name')).fill(LONG_NAME);
  await getButton(page, t('photos.add')).click();
  await chooseFromLibrary(page, buildImageFiles(3), t('photos.sources.library'));
  await getButton(page, t('photos.removeDraft', { position: 3 })).scrollIntoViewIfNeeded();
  await captureScreen('photos-field');

  await getButton(page, t('common.save')).click();
  const failureBanner = getVisibleText(page, t('photos.upload.failedCount', { count: 1 }));
  await failureBanner.scrollIntoViewIfNeeded();
  await captureScreen('photos-uploads');
  await failureBanner.click();
  await captureScreen('photos-uploads-unsent');
  await getVisibleText(page, t('photos.upload.failed')).click();
  await captureScreen('photos-viewer-failed');
});

test('a gallery without photos', async ({ page, t, admin, openApp, captureScreen }) => {
  const patient = await admin.createRecord('/patients', { full_name: LONG_NAME });
  await openApp(admin);
  await page.route(LIST_URL, () => undefined);
  await page.goto(`/photos/gallery?patientId=${patient.id}`);
  await getVisibleText(page, LONG_NAME).waitFor();
  await captureScreen('photos-gallery-loading');

  await page.route(LIST_URL, failRequest);
  await page.reload();
  await getButton(page, t('common.tryAgain')).waitFor();
  await captureScreen('photos-gallery-error');

  await page.unroute(LIST_URL);
  await getButton(page, t('common.tryAgain')).click();
  await getVisibleText(page, t('photos.gallery.emptyTitle')).waitFor();
  await captureScreen('photos-gallery-empty');
});

test('a read-only gallery', async ({ page, admin, openApp, captureScreen }) => {
  const patient = await admin.createRecord('/patients', { full_name: LONG_NAME });
  for (let index = 0; index < 5; index += 1) {
    await uploadPhoto(admin, 'patient', patient);
  }
  await expireTrial(admin.me.clinic.id);
  await openApp(admin);
  await page.goto(`/photos/gallery?patientId=${patient.id}`);
  await getTile(page, 4).waitFor();
  await captureScreen('photos-gallery-read-only');
});
