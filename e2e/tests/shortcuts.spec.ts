import type { Page } from '@playwright/test';

import type { ShortcutRead } from '@/api/generated/api.schemas';

import type { ApiClient } from '../support/apiClient';
import { getButton, getVisibleText, pressDigits, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { startTouchDrag } from '../support/gestures';
import { signInAndOpenMoreRow } from '../support/more';

async function createShortcuts(admin: ApiClient, labels: string[]) {
  for (const label of labels) {
    await admin.createShortcut({ label });
  }
}

async function listStoredLabels(admin: ApiClient) {
  return (await admin.listItems<ShortcutRead>('/shortcuts')).map(({ label }) => label);
}

/** Rows are positioned by transforms, so the order on screen is read from their coordinates. */
function listDisplayedLabels(page: Page) {
  return getButton(page, /^Reorder /).evaluateAll((handles) =>
    handles
      .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
      .map((handle) => handle.ariaLabel!.replace('Reorder ', '')),
  );
}

async function enterAmount(page: Page, digits: string) {
  await getButton(page, /^Amount:/).click();
  await pressDigits(page, digits);
  await getButton(page, 'Done').click();
}

test('a new shortcut records its amount from Quick Entry', async ({ page, admin }) => {
  await signInAndOpenMoreRow(page, admin, 'Shortcuts');
  await getButton(page, 'Add shortcut').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Consultation');
  await enterAmount(page, '1500');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Today' }).click();

  await getButton(page, 'New transaction').click();
  await getButton(page, 'Save').waitFor();
  await getButton(page, /^Consultation/).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Consultation .*\+₺1,500/)).toBeVisible();
});

test("an edit reaches a teammate's grid live and keeps the past transaction", async ({
  page,
  secondPage,
  admin,
  assistant,
}) => {
  const { id } = await admin.createShortcut();
  await admin.createTransaction({ shortcut_id: id });
  await signIn(secondPage, assistant);
  await getButton(secondPage, 'Consultation ₺1,500').waitFor();
  await signInAndOpenMoreRow(page, admin, 'Shortcuts');

  await getButton(page, /^Consultation/).click();
  await enterAmount(page, '1750');
  await getButton(page, 'Save').click();

  await expect(getButton(secondPage, 'Consultation ₺1,750')).toBeVisible();
  await expect(getButton(secondPage, /by Selin.*\+₺1,500/)).toBeVisible();
});

test("a conflict shows the teammate's amount and can keep the user's", async ({ page, admin }) => {
  const { id } = await admin.createShortcut();
  await signInAndOpenMoreRow(page, admin, 'Shortcuts');
  await getButton(page, /^Consultation/).click();
  await enterAmount(page, '1750');
  await admin.sendRequest('PATCH', `/shortcuts/${id}`, { amount: '50.00', currency: 'EUR' });
  await getButton(page, 'Save').click();
  await getVisibleText(page, '+€50').waitFor();

  await page.getByRole('radio', { name: 'Yours +₺1,750' }).click();
  await getButton(page, 'Keep selected').click();

  await expect(getButton(page, 'Consultation +₺1,750 · Cash')).toBeVisible();
});

test('dragging a shortcut stores the new order', async ({ page, admin }) => {
  await createShortcuts(admin, ['Consultation', 'Botox', 'Supplies']);
  await signInAndOpenMoreRow(page, admin, 'Shortcuts');

  const endDrag = await startTouchDrag(getButton(page, 'Reorder Supplies'), { x: 0, y: -170 });
  await endDrag();

  await expect.poll(() => listStoredLabels(admin)).toEqual(['Supplies', 'Consultation', 'Botox']);
});

test('a drag held at the edge scrolls through 40 shortcuts', async ({ page, admin }) => {
  const labels = Array.from({ length: 40 }, (_, index) => `Operation ${index + 1}`);
  const expectedLabels = [...labels.slice(1), 'Operation 1'];
  await createShortcuts(admin, labels);
  await signInAndOpenMoreRow(page, admin, 'Shortcuts');

  const endDrag = await startTouchDrag(getButton(page, 'Reorder Operation 1'), { x: 0, y: 690 });
  await expect(getButton(page, 'Reorder Operation 40')).toBeInViewport();
  await expect.poll(() => listDisplayedLabels(page)).toEqual(expectedLabels);
  await endDrag();

  await expect.poll(() => listStoredLabels(admin)).toEqual(expectedLabels);
});

test('a drag that the server does not store is rolled back', async ({ page, admin }) => {
  await createShortcuts(admin, ['Consultation', 'Botox']);
  await page.route('**/shortcuts/order', (route) => route.fulfill({ status: 500 }));
  await signInAndOpenMoreRow(page, admin, 'Shortcuts');

  const endDrag = await startTouchDrag(getButton(page, 'Reorder Consultation'), { x: 0, y: 90 });
  await endDrag();

  await expect(getVisibleText(page, /^The new order wasn’t saved/)).toBeVisible();
  await expect.poll(() => listDisplayedLabels(page)).toEqual(['Consultation', 'Botox']);
});
