import { onlineManager } from '@tanstack/react-query';

import type { AppointmentRead, NotificationPreferencesRead } from '@/api/generated/api.schemas';
import { requestNotificationPermission } from '@/stores/notificationPermission';
import { invalidateRoot } from '@/sync/invalidation';
import { enqueueCreate, enqueueDelete, enqueueUpdate } from '@/sync/mutationQueue';
import { signOut } from '@/sync/sessionLifecycle';

import { server } from '../../fakes/server';
import { getFakeSocket } from '../../fakes/socket';
import { buildAppointment, buildTimes } from '../../support/appointments';
import {
  buildReminderNotification,
  flushPendingWork,
  getFakeNotifier,
  getFakePushGateway,
  listShownTitles,
  servePreferences,
} from '../../support/notifications';
import { restartApp, startTestSession } from '../../support/session';

/** From 10:00 to 11:00, with a 60-minute reminder. */
let appointment: AppointmentRead;
let preferences: NotificationPreferencesRead;

function parseTime(time: string) {
  return Date.parse(`2027-01-22T${time}+03:00`);
}

async function listScheduledReminders() {
  await flushPendingWork();
  return [...getFakeNotifier().scheduled.values()];
}

async function signIn() {
  await startTestSession();
  await flushPendingWork();
}

function emitServerReminder() {
  return getFakePushGateway().emitNotifications(buildReminderNotification(appointment));
}

beforeEach(() => {
  jest.useFakeTimers({ now: parseTime('08:30') });
  appointment = buildAppointment();
  server.getCollection('appointments').add(appointment);
  preferences = servePreferences();
});

it('schedules the reminder of an upcoming appointment', async () => {
  await signIn();

  expect(await listScheduledReminders()).toMatchObject([
    {
      epochMs: parseTime('09:00'),
      title: 'Consultation reminder',
      target: { href: `/appointments/${appointment.id}` },
    },
  ]);
});

it('replaces the reminder when a teammate moves the appointment', async () => {
  await signIn();
  Object.assign(appointment, buildTimes('15:00', '16:00'));

  getFakeSocket().receiveEvent('activity.created', { entity: 'appointment' });

  expect(await listScheduledReminders()).toMatchObject([{ epochMs: parseTime('14:00') }]);
});

it('schedules one new reminder after a reminder, a move and a note edit', async () => {
  await signIn();
  jest.setSystemTime(parseTime('09:05'));
  getFakeNotifier().scheduled.clear();

  await enqueueUpdate('appointment', appointment, buildTimes('10:00', '11:00', '2027-01-23'));
  await flushPendingWork();
  await enqueueUpdate('appointment', appointment, { note: 'Bring the scans' });

  expect(await listScheduledReminders()).toMatchObject([
    { epochMs: Date.parse('2027-01-23T09:00+03:00') },
  ]);
});

it('schedules the reminder of an appointment created offline', async () => {
  await signIn();
  onlineManager.setOnline(false);

  await enqueueCreate('appointment', buildAppointment(buildTimes('12:00', '13:00')));

  expect(await listScheduledReminders()).toMatchObject([
    { epochMs: parseTime('09:00') },
    { epochMs: parseTime('11:00') },
  ]);
});

it('cancels the reminder of an appointment deleted offline', async () => {
  await signIn();
  onlineManager.setOnline(false);

  await enqueueDelete('appointment', appointment);

  expect(await listScheduledReminders()).toEqual([]);
});

it('cancels the reminders when the preference is turned off', async () => {
  await signIn();
  preferences.reminders = false;

  void invalidateRoot('notificationPreferences');

  expect(await listScheduledReminders()).toEqual([]);
});

it('cancels the reminders on sign-out', async () => {
  await signIn();

  await signOut();

  expect(await listScheduledReminders()).toEqual([]);
});

it('schedules the reminders only once the permission is granted', async () => {
  getFakeNotifier().permission.status = 'requestable';
  await signIn();
  expect(await listScheduledReminders()).toHaveLength(0);

  await requestNotificationPermission();

  expect(await listScheduledReminders()).toHaveLength(1);
});

it('rewords the reminders when the language changes', async () => {
  await signIn();

  await enqueueUpdate('profile', server.me.member, { locale: 'tr' });

  expect(await listScheduledReminders()).toMatchObject([{ title: 'Muayene hatırlatması' }]);
});

describe("the server's reminder", () => {
  it('is not shown after the local one, even across a restart', async () => {
    await signIn();
    jest.setSystemTime(parseTime('09:20'));
    await restartApp();

    await emitServerReminder();

    expect(listShownTitles()).toEqual([]);
  });

  it('is shown if the phone learned of the appointment too late to schedule one', async () => {
    jest.setSystemTime(parseTime('09:20'));
    await signIn();

    await emitServerReminder();

    expect(listShownTitles()).toEqual(['Consultation reminder']);
  });

  it.each([
    ['moved', () => enqueueUpdate('appointment', appointment, buildTimes('15:00', '16:00'))],
    ['cancelled', () => enqueueUpdate('appointment', appointment, { status: 'cancelled' })],
    ['deleted', () => enqueueDelete('appointment', appointment)],
  ])('is not shown for an appointment that was %s offline', async (_name, enqueueChange) => {
    await signIn();
    onlineManager.setOnline(false);
    await enqueueChange();
    await flushPendingWork();
    jest.setSystemTime(parseTime('09:20'));

    await emitServerReminder();

    expect(listShownTitles()).toEqual([]);
  });

  it('is shown after an offline edit of only the note', async () => {
    jest.setSystemTime(parseTime('09:20'));
    await signIn();
    onlineManager.setOnline(false);
    await enqueueUpdate('appointment', appointment, { note: 'Bring the scans' });

    await emitServerReminder();

    expect(listShownTitles()).toEqual(['Consultation reminder']);
  });

  it('is not shown once the appointment has ended', async () => {
    jest.setSystemTime(parseTime('11:00'));
    await signIn();

    await emitServerReminder();

    expect(listShownTitles()).toEqual([]);
  });

  it("is not repeated locally if the phone's clock is behind", async () => {
    server.getCollection('appointments').rows = [];
    await signIn();
    await emitServerReminder();

    server.getCollection('appointments').add(appointment);
    void invalidateRoot('appointments');

    expect(await listScheduledReminders()).toEqual([]);
  });
});
