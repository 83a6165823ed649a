import type { Page } from '@playwright/test';

import type { ApiClient } from '../support/apiClient';
import { getButton, getVisibleText } from '../support/app';
import { type AppointmentOptions, createAppointment, setCalendarClock } from '../support/calendar';
import { expireTrial } from '../support/database';
import { goOffline } from '../support/network';
import { pickFieldValue } from '../support/pickers';
import { failRequest } from '../support/routes';
import { test as base } from '../support/screenshots';

const LONG_NAME = 'Muhammed Abdurrahman Karaosmanoğlu-Wittgenstein';

/** Day of January 2027, start time, duration in minutes, patient name and other fields. */
const BUSY_WEEK: [number, string, number, string, AppointmentOptions?][] = [
  [18, '09:00', 240, 'Harry Bennett', { kind: 'surgery', status: 'completed' }],
  [18, '14:00', 30, 'İpek Şahin', { status: 'completed' }],
  [19, '10:00', 60, 'Omar Haddad', { status: 'no_show' }],
  [19, '11:30', 45, 'Sanne de Vries', { status: 'completed' }],
  [20, '09:30', 30, 'Çağrı Öztürk', { status: 'completed' }],
  [20, '13:00', 180, 'Emma Fischer', { kind: 'surgery', status: 'completed' }],
  [21, '11:00', 60, 'Noah Janssen', { status: 'cancelled' }],
  [22, '12:00', 45, 'Ayşe Işık', { status: 'completed' }],
  [22, '13:00', 60, 'Luca Romano'],
  [22, '13:30', 60, 'Chloé Martin'],
  [22, '14:30', 120, 'Jonas Weber', { kind: 'surgery', note: '3,200 grafts. Interpreter booked.' }],
  [22, '16:30', 15, 'Zeynep Kaya'],
  [23, '09:00', 60, LONG_NAME],
  [23, '09:30', 150, 'Mateusz Nowak', { kind: 'surgery' }],
  [23, '10:30', 60, 'Leyla Aliyeva'],
  [23, '10:30', 60, 'Tom Evans', { status: 'cancelled' }],
  [23, '12:00', 60, LONG_NAME],
  [27, '10:00', 240, 'Sofia Rossi', { kind: 'surgery' }],
];

async function createBusyWeek(member: ApiClient) {
  for (const [day, startTime, minutes, patientName, fields] of BUSY_WEEK) {
    const date = `2027-01-${day}`;
    await createAppointment(member, startTime, minutes, { date, patientName, ...fields });
  }
}

function selectRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

const test = base.extend<{ openCalendar: () => Promise<void> }>({
  openCalendar: ({ page, t, admin, openApp }, provide) =>
    provide(async () => {
      await setCalendarClock(page);
      await openApp(admin);
      await page.getByRole('tab', { name: t('common.tabs.calendar') }).click();
    }),
});

test('day, week and month', async ({ page, t, admin, openCalendar, captureScreen }) => {
  await createBusyWeek(admin);
  await openCalendar();
  await getButton(page, /^Jonas Weber/).waitFor();
  await captureScreen('calendar-day');
  await selectRadio(page, t('common.periods.week'));
  await captureScreen('calendar-week');
  await selectRadio(page, t('common.periods.month'));
  await captureScreen('calendar-month');
  await selectRadio(page, t('common.periods.day'));
  await getButton(page, t('appointments.calendar.next.day')).click();
  await captureScreen('calendar-day-crowded');
});

test('empty and offline', async ({ page, t, openCalendar, captureScreen }) => {
  await openCalendar();
  await getButton(page, /16:00/).waitFor();
  await captureScreen('calendar-empty-day');
  await selectRadio(page, t('common.periods.month'));
  await captureScreen('calendar-empty-month');

  await goOffline(page);
  await getButton(page, t('common.offline')).last().waitFor();
  await selectRadio(page, t('common.periods.day'));
  await getButton(page, t('appointments.add')).click();
  await pickFieldValue(page, t('common.date'), '2027-05-31');
  await getButton(page, t('common.save')).click();
  await getButton(page, /15:00–15:30/).waitFor();
  await captureScreen('calendar-offline-pending');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await getButton(page, t('appointments.calendar.previous.day')).click();
  await captureScreen('calendar-offline-not-cached');
  await selectRadio(page, t('common.periods.month'));
  await captureScreen('calendar-offline-six-rows');
});

test('loading', async ({ page, openCalendar, captureScreen }) => {
  await page.route(/\/appointments\?/, () => undefined);
  await openCalendar();
  await captureScreen('calendar-loading');
});

test('load failure', async ({ page, t, openCalendar, captureScreen }) => {
  await page.route(/\/appointments\?/, failRequest);
  await openCalendar();
  await getButton(page, t('common.tryAgain')).waitFor();
  await captureScreen('calendar-error');
});

test('form', async ({ page, t, admin, openCalendar, captureScreen }) => {
  await createAppointment(admin, '10:00', 60, { patientName: 'Luca Romano' });
  await admin.createRecord('/patients', { full_name: 'Chloé Martin' });
  await openCalendar();
  await getButton(page, t('appointments.add')).click();
  await captureScreen('appointment-form');

  await getVisibleText(page, t('appointments.form.choosePatient')).click();
  await getButton(page, /Chloé Martin/).click();
  await getVisibleText(page, t('appointments.reminders.60')).click();
  await captureScreen('appointment-form-reminder');
  await selectRadio(page, t('appointments.reminders.15'));
  await pickFieldValue(page, t('appointments.form.end'), '11:30');
  await captureScreen('appointment-form-invalid');
  await pickFieldValue(page, t('appointments.form.start'), '10:30');
  await captureScreen('appointment-form-overlap');
  await getButton(page, t('common.save')).click();
  await getButton(page, t('appointments.overlap.saveAnyway')).waitFor();
  await captureScreen('appointment-overlap-sheet');
});

test('detail and patient card', async ({ page, t, admin, openCalendar, captureScreen }) => {
  const { id: patient_id } = await admin.createRecord('/patients', { full_name: 'Jonas Weber' });
  const charge = { patient_id, label: 'Hair transplant', amount: '2400.00', currency: 'EUR' };
  await admin.createRecord('/charges', charge);
  await createAppointment(admin, '15:00', 210, {
    patient_id,
    kind: 'surgery',
    note: '3,200 grafts.',
  });
  for (const date of ['2026-11-20', '2026-12-14', '2027-01-04']) {
    await createAppointment(admin, '11:00', 30, { patient_id, date, status: 'completed' });
  }
  await openCalendar();
  await getButton(page, /^Jonas Weber/).click();
  await getButton(page, t('appointments.detail.recordPayment')).waitFor();
  await captureScreen('appointment-detail');

  await getButton(page, t('appointments.detail.delete')).click();
  await captureScreen('appointment-delete');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, /^Jonas Weber/).click();
  const showEarlierLabel = t('appointments.patientSection.showEarlier', { count: 1 });
  await getButton(page, showEarlierLabel).scrollIntoViewIfNeeded();
  await captureScreen('appointment-patient-card');
});

test('read-only, with a long name', async ({ page, t, admin, openCalendar, captureScreen }) => {
  const { id: patient_id } = await admin.createRecord('/patients', { full_name: LONG_NAME });
  const charge = { patient_id, label: 'Rinoplasti', amount: '1250000.00', currency: 'TRY' };
  await admin.createRecord('/charges', charge);
  await createAppointment(admin, '15:00', 630, { patient_id, kind: 'surgery' });
  await createAppointment(admin, '16:00', 30);
  await expireTrial(admin.me.clinic.id);
  await openCalendar();
  await getButton(page, /^Muhammed/).waitFor();
  await captureScreen('calendar-read-only');
  await getButton(page, /^Muhammed/).click();
  await getButton(page, t('appointments.detail.recordPayment')).waitFor();
  await captureScreen('appointment-read-only');
});
