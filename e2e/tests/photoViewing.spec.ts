import type { Page } from '@playwright/test';

import { getButton, getVisibleText, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/network';
import { expectImageLoaded, uploadPhoto } from '../support/photos';
import { dragFingers } from '../support/touch';

function getFullSizePhoto(page: Page) {
  return page.getByRole('img', { name: /^Photo,/ });
}

async function getZoomScale(page: Page) {
  return (await getFullSizePhoto(page).boundingBox())!.width / page.viewportSize()!.width;
}

test.beforeEach(async ({ page, admin }) => {
  const patient = await admin.createRecord('/patients', { full_name: 'Jonas Weber' });
  for (const date of ['2024-01-10', '2024-02-10', '2024-04-19']) {
    await uploadPhoto(admin, 'patient', patient, `${date}T09:00:00Z`);
  }
  await signIn(page, admin);
  await page.goto(`/photos/gallery?patientId=${patient.id}`);
});

test('each swipe shows the next photo with its position, date and uploader', async ({ page }) => {
  await getButton(page, /19 Apr 2024/).click();
  await expectImageLoaded(getFullSizePhoto(page), 600);

  await dragFingers(page, [300, 20]);
  await getVisibleText(page, '2 of 3').waitFor();
  await dragFingers(page, [300, 20]);

  await expect(getVisibleText(page, '3 of 3')).toBeVisible();
  await expect(getVisibleText(page, '10 Jan 2024 · 12:00')).toBeVisible();
  await expect(getVisibleText(page, 'Added by Selin Aydın')).toBeVisible();
  // Not by role: the carousel's web build does not update aria-hidden after a swipe.
  await expect(page.locator('[role="img"][aria-label*="10 Jan"]')).toBeInViewport({ ratio: 0.9 });
});

test('a double tap zooms in, and a pinch zooms back out', async ({ page }) => {
  await getButton(page, /10 Feb 2024/).click();

  await getFullSizePhoto(page).dblclick();
  await expect.poll(() => getZoomScale(page)).toBeCloseTo(2.5);
  await dragFingers(page, [10, 150], [310, 170]);

  await expect.poll(() => getZoomScale(page)).toBeCloseTo(1);
  await expect(getVisibleText(page, '2 of 3')).toBeVisible();
});

test('a drag pans a zoomed photo instead of paging', async ({ page }) => {
  await getButton(page, /10 Feb 2024/).click();
  await expectImageLoaded(getFullSizePhoto(page), 600);
  await dragFingers(page, [150, 10], [170, 310]);
  await expect.poll(() => getZoomScale(page)).toBeGreaterThan(2);
  const getLeftEdge = async () => (await getFullSizePhoto(page).boundingBox())!.x;
  const initialLeftEdge = await getLeftEdge();

  await dragFingers(page, [300, 20]);

  await expect.poll(getLeftEdge).toBeLessThan(initialLeftEdge - 100);
  await expect(getVisibleText(page, '2 of 3')).toBeVisible();
});

test('a photo deleted offline leaves the viewer at once, and the server on reconnect', async ({
  page,
  admin,
}) => {
  await getButton(page, /10 Feb 2024/).click();
  await goOffline(page);

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete photo').click();

  await expect(getVisibleText(page, '2 of 2')).toBeVisible();
  await expect(page.getByRole('img', { name: /10 Jan 2024/ })).toBeInViewport({ ratio: 0.9 });
  await goOnline(page);
  await expect.poll(() => admin.listItems('/photos')).toHaveLength(2);
});

test.describe('a comparison', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Compare').click();
    await page.getByRole('checkbox', { name: /19 Apr 2024/ }).click();
    await page.getByRole('checkbox', { name: /10 Jan 2024/ }).click();
    await getButton(page, 'Compare').click();
  });

  test('shows the older photo as Before', async ({ page }) => {
    await expect(getVisibleText(page, 'Before').locator('..')).toContainText('10 Jan 2024');
    await expect(getVisibleText(page, '100 days apart')).toBeVisible();
  });

  test('moves its divider with a drag', async ({ page }) => {
    await expectImageLoaded(page.getByRole('slider'), 600);

    await dragFingers(page, [200, page.viewportSize()!.width / 4]);

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '25');
  });
});
