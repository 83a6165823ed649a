import type { Page } from '@playwright/test';

import type { ApiClient } from '../support/apiClient';
import { getButton, getVisibleText, pressDigits, signIn } from '../support/app';
import { createAppointment, setCalendarClock } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/network';
import { buildImageFiles, chooseFromLibrary } from '../support/photos';
import { pickFieldValue } from '../support/pickers';
import { dragFingers } from '../support/touch';

test.use({ timezoneId: 'Europe/Berlin' });

async function openCalendar(page: Page, member: ApiClient) {
  await setCalendarClock(page);
  await signIn(page, member);
  await page.getByRole('tab', { name: 'Calendar' }).click();
}

async function bookOneHour(page: Page, startTime: string) {
  await getButton(page, 'Add appointment').click();
  await pickFieldValue(page, 'Start', startTime);
  await page.getByRole('radio', { name: 'Duration: 1 h', exact: true }).click();
  await getButton(page, 'Save').click();
}

test('saving despite the overlap warning shows both appointments side by side', async ({
  page,
  admin,
}) => {
  await openCalendar(page, admin);
  await bookOneHour(page, '10:00');

  await bookOneHour(page, '10:30');
  await getVisibleText(page, '10:30–11:30 runs into another appointment.').waitFor();
  await getButton(page, 'Save anyway').click();

  const firstBlock = getButton(page, /10:00–11:00, Overlaps another appointment$/);
  const secondBlock = getButton(page, /10:30–11:30, Overlaps another appointment$/);
  await expect(firstBlock).toBeInViewport();
  await expect(secondBlock).toBeInViewport();
  const [firstBox, secondBox] = [await firstBlock.boundingBox(), await secondBlock.boundingBox()];
  expect(secondBox!.x).toBeGreaterThanOrEqual(firstBox!.x + firstBox!.width);
});

test("a teammate's change appears without a refresh", async ({ page, admin, assistant }) => {
  const { id } = await createAppointment(assistant, '15:00', 60, { patientName: 'Luca Romano' });
  await openCalendar(page, admin);
  await getButton(page, /^Luca Romano.*15:00–16:00/).waitFor();

  await assistant.sendRequest('PATCH', `/appointments/${id}`, {
    ends_at: '2027-01-22T17:00:00+03:00',
  });

  await expect(getButton(page, /^Luca Romano.*15:00–17:00/)).toBeVisible();
});

test('the overlap warning names a cached appointment offline', async ({ page, admin }) => {
  await createAppointment(admin, '15:00', 60, { patientName: 'Luca Romano' });
  await openCalendar(page, admin);
  await getButton(page, /^Luca Romano/).waitFor();
  await goOffline(page);

  await bookOneHour(page, '15:30');

  await expect(page.getByRole('dialog', { name: 'This time overlaps' })).toContainText(
    'Luca Romano',
  );
});

test('an offline booking survives a restart and is sent on reconnect', async ({ page, admin }) => {
  await openCalendar(page, admin);
  await getButton(page, 'Book 22 Jan at 16:00').click();
  await goOffline(page);
  await getButton(page, 'Save').click();
  await getButton(page, /16:00–16:30, Pending sync/).waitFor();

  await page.reload();
  await getButton(page, /16:00–16:30, Pending sync/).waitFor();
  await goOnline(page);

  await expect
    .poll(() => admin.listItems('/appointments'))
    .toMatchObject([{ starts_at: '2027-01-22T13:00:00Z' }]);
});

test('the calendar shows a booking that was made for another date', async ({ page, admin }) => {
  await openCalendar(page, admin);
  await getButton(page, 'Add appointment').click();

  await pickFieldValue(page, 'Date', '2027-04-06');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /15:00–15:30/)).toBeInViewport();
});

test('a swipe on the timeline turns to the next day', async ({ page, admin }) => {
  await createAppointment(admin, '18:00', 30, { date: '2027-01-23', patientName: 'Luca Romano' });
  await openCalendar(page, admin);
  await getButton(page, 'Book 22 Jan at 16:00').waitFor();

  await dragFingers(page, [340, 60]);

  await expect(getButton(page, /^Luca Romano/)).toBeInViewport();
});

test('a surgery that began hours ago still shows its patient', async ({ page, admin }) => {
  await createAppointment(admin, '08:00', 540, { kind: 'surgery', patientName: 'Jonas Weber' });

  await openCalendar(page, admin);

  await expect(page.getByRole('img', { name: /^Now, / })).toBeInViewport();
  await expect(getVisibleText(page, 'Jonas Weber')).toBeInViewport();
});

test('a note and a photo from the form are stored with the appointment', async ({
  page,
  admin,
}) => {
  await openCalendar(page, admin);
  await getButton(page, 'Add appointment').click();

  await page.getByRole('textbox', { name: 'Note' }).fill('Bring the blood test.');
  await getButton(page, 'Add photos').click();
  await chooseFromLibrary(page, buildImageFiles(1));
  await getButton(page, /^Remove photo/).waitFor();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => admin.listItems('/appointments'))
    .toMatchObject([{ note: 'Bring the blood test.', photo_count: 1 }]);
});

test("times stay in the clinic's zone across the phone's clock change", async ({ page, admin }) => {
  await signIn(page, admin);

  for (const date of ['2027-03-27', '2027-03-28', '2027-05-31']) {
    await admin.createRecord('/appointments', {
      kind: 'surgery',
      starts_at: `${date}T07:00:00Z`,
      ends_at: `${date}T08:00:00Z`,
    });
    await page.goto(`/calendar?date=${date}`);

    await expect(getButton(page, 'Surgery, 10:00–11:00')).toBeVisible();
  }
});

test('31 May 2027 is in the sixth row of its month', async ({ page, admin }) => {
  await signIn(page, admin);
  await page.goto('/calendar?date=2027-05-15');

  await page.getByRole('radio', { name: 'Month' }).click();

  const firstDay = (await getButton(page, /^Saturday, 1 May/).boundingBox())!;
  const lastDay = (await getButton(page, /^Monday, 31 May/).boundingBox())!;
  expect((lastDay.y - firstDay.y) / firstDay.height).toBeCloseTo(5);
});

test("Record payment links the payment to the appointment's patient", async ({ page, admin }) => {
  const { id } = await createAppointment(admin, '15:00', 60, { patientName: 'Luca Romano' });
  await signIn(page, admin);
  await page.goto(`/appointments/${id}`);

  await getButton(page, 'Record payment').click();
  await pressDigits(page, '500');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => admin.listItems('/transactions'))
    .toMatchObject([{ patient_name: 'Luca Romano' }]);
});

test('a booking from the patient card is listed there as upcoming', async ({ page, admin }) => {
  const patient = await admin.createRecord('/patients', { full_name: 'Luca Romano' });
  await setCalendarClock(page);
  await signIn(page, admin);
  await page.goto(`/patients/${patient.id}`);

  await getButton(page, 'New appointment').click();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Upcoming')).toBeVisible();
  await expect(getButton(page, /22 Jan · 15:00–15:30/)).toBeVisible();
});
