import { getButton, getVisibleText, pressDigits, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { swipeRowLeft } from '../support/gestures';
import { goOffline } from '../support/network';

const ANY_ROW = / · by /;

test("the open activity log shows an assistant's entry with their name", async ({
  page,
  secondPage,
  admin,
  assistant,
}) => {
  await signIn(page, admin);
  await getButton(page, 'Activity log').click();
  await getButton(page, /Selin Aydın invited Elif Demir/).waitFor();
  await signIn(secondPage, assistant);

  await getButton(secondPage, 'New transaction').click();
  await pressDigits(secondPage, '750');
  await getButton(secondPage, 'Save').click();

  await expect(getButton(page, /^Elif Demir recorded income of ₺750/)).toBeVisible();
});

test('the activity log is filtered by member and record type', async ({
  page,
  admin,
  assistant,
}) => {
  await admin.createRecord('/patients', { full_name: 'Ayşe Işık' });
  await assistant.createRecord('/patients', { full_name: 'Jonas Weber' });
  await assistant.createTransaction();
  await signIn(page, admin);
  await getButton(page, 'Activity log').click();

  await getButton(page, 'Member').click();
  await page.getByRole('radio', { name: 'Elif Demir' }).click();
  await getButton(page, 'Record type').click();
  await page.getByRole('radio', { name: 'Patients' }).click();

  await expect(getButton(page, /\d\d:\d\d/)).toHaveText([/added Jonas Weber as a patient/]);
});

test('an edit appears in the history with its old and new value', async ({
  page,
  admin,
  assistant,
}) => {
  await assistant.createTransaction({ amount: '2000.00', currency: 'EUR' });
  await signIn(page, admin);
  await getButton(page, ANY_ROW).click();

  await getButton(page, 'Edit').click();
  await pressDigits(page, '2400');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Amount €2,000 → €2,400')).toBeVisible();
  await expect(getVisibleText(page, /^Selin Aydın · /)).toBeVisible();
});

test('a transaction deleted by a swipe is restored from the log', async ({ page, admin }) => {
  await admin.createTransaction();
  await signIn(page, admin);
  await getButton(page, 'See all').click();
  await page.getByRole('searchbox').waitFor();
  await swipeRowLeft(getButton(page, ANY_ROW));
  await getButton(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await getVisibleText(page, 'No transactions yet').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Activity log').click();

  await getButton(page, 'Restore').click();

  await expect(getButton(page, /^Selin Aydın restored income of ₺1,500/)).toBeVisible();
  await expect(getButton(page, 'Restore')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(page.getByLabel(/^TRY: income ₺1,500/)).toBeVisible();
});

test('filters and search narrow the list together', async ({ page, admin }) => {
  const patient = await admin.createRecord('/patients', { full_name: 'İsmail Işık' });
  const matchingFields = { patient_id: patient.id, currency: 'EUR', payment_method: 'card' };
  await admin.createTransaction({ ...matchingFields, operation_label: 'Botox' });
  await admin.createTransaction({ ...matchingFields, currency: 'TRY' });
  await admin.createTransaction({ ...matchingFields, payment_method: 'cash' });
  await admin.createTransaction({ ...matchingFields, patient_id: null });
  await signIn(page, admin);
  await getButton(page, 'See all').click();

  await page.getByRole('searchbox').fill('ISIK');
  await getButton(page, 'Currency').click();
  await page.getByRole('radio', { name: /Euro/ }).click();
  await getButton(page, 'Payment method').click();
  await page.getByRole('radio', { name: 'Card' }).click();

  await expect(getButton(page, ANY_ROW)).toHaveText([/^Botox/]);
});

test('a custom date range covers whole clinic days', async ({ page, admin }) => {
  await admin.createTransaction({ operation_label: 'Before', occurred_at: '2026-09-29T20:59:00Z' });
  await admin.createTransaction({ operation_label: 'Inside', occurred_at: '2026-09-29T21:00:00Z' });
  await admin.createTransaction({ operation_label: 'After', occurred_at: '2026-09-30T21:00:00Z' });
  await signIn(page, admin);
  await getButton(page, 'See all').click();
  await getButton(page, 'Date').click();

  for (const bound of ['From', 'To']) {
    await getButton(page, `${bound}: Select`).click();
    await page.getByRole('textbox', { name: bound, exact: true }).fill('2026-09-30');
    await page
      .getByRole('dialog', { name: bound, exact: true })
      .getByRole('button', { name: 'Select' })
      .click();
  }
  await getButton(page, 'Done').click();

  await expect(getButton(page, ANY_ROW)).toHaveText([/^Inside/]);
});

test('search works offline over the rows that Today loaded', async ({ page, admin }) => {
  await admin.createTransaction({ operation_label: 'Saç ekimi' });
  await admin.createTransaction({ operation_label: 'Muayene' });
  await signIn(page, admin);
  await getButton(page, 'See all').waitFor();
  await goOffline(page);
  await getButton(page, 'See all').click();

  await page.getByRole('searchbox').fill('sac');

  await expect(getButton(page, ANY_ROW)).toHaveText([/^Saç ekimi/]);
});

test('scrolling loads the rows beyond the first page', async ({ page, admin }) => {
  await admin.createTransaction({ operation_label: 'Oldest', occurred_at: '2020-05-01T09:00:00Z' });
  await Promise.all(Array.from({ length: 50 }, () => admin.createTransaction()));
  await signIn(page, admin);
  await getButton(page, 'See all').click();

  await expect(async () => {
    await getButton(page, ANY_ROW).evaluateAll((rows) => {
      const getTop = (row: Element) => row.getBoundingClientRect().top;
      rows.sort((left, right) => getTop(right) - getTop(left))[0].scrollIntoView();
    });
    expect(await getButton(page, /^Oldest/).isVisible()).toBe(true);
  }).toPass({ intervals: [100], timeout: 30_000 });
});
