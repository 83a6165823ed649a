import { enqueueUpdate } from '@/sync/mutationQueue';
import { signOut } from '@/sync/sessionLifecycle';

import { server } from '../../fakes/server';
import { buildAppointment } from '../../support/appointments';
import {
  buildReminderNotification,
  buildScheduleNotification,
  buildSummaryNotification,
  buildTransactionNotification,
  flushPendingWork,
  getFakeNotifier,
  getFakePushGateway,
  listShownTitles,
} from '../../support/notifications';
import { restartApp, startTestSession } from '../../support/session';

const pastSummary = buildSummaryNotification({ parameters: { date: '2027-01-21' } });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-22T09:00+03:00') });
});

it('registers one device token per session', async () => {
  await startTestSession();
  await flushPendingWork();

  await restartApp();
  await flushPendingWork();

  expect(getFakePushGateway().registeredTokens).toHaveLength(1);
});

it('retries a failed token registration', async () => {
  jest.spyOn(getFakePushGateway(), 'register').mockRejectedValueOnce(new Error('Network Error'));

  await startTestSession();
  await flushPendingWork();

  expect(getFakePushGateway().registeredTokens).toHaveLength(1);
});

it('renames the channels when the language changes', async () => {
  await startTestSession();

  await enqueueUpdate('profile', server.me.member, { locale: 'tr' });
  await flushPendingWork();

  expect(getFakeNotifier().channelNames.reminders).toBe('Randevu hatırlatmaları');
});

it('shows nothing without the permission', async () => {
  getFakeNotifier().permission.status = 'denied';
  await startTestSession();

  await getFakePushGateway().emitNotifications(buildTransactionNotification());

  expect(listShownTitles()).toEqual([]);
});

it('clears the tray on sign-out', async () => {
  await startTestSession();
  await getFakePushGateway().emitNotifications(buildTransactionNotification());

  await signOut();

  expect(getFakeNotifier().tray).toEqual([]);
});

it.each([
  ['admin', '/transactions/transaction-1', buildTransactionNotification()],
  ['admin', '/appointments/appointment-1', buildScheduleNotification('moved')],
  ['admin', '/calendar?date=2027-01-25', buildScheduleNotification('deleted')],
  ['admin', '/appointments/next', buildReminderNotification(buildAppointment({ id: 'next' }))],
  ['admin', '/reports?period=day&date=2027-01-21', pastSummary],
  ['assistant', '/reports?period=day&date=2027-01-22', buildSummaryNotification()],
  ['assistant', '/transactions?start_date=2027-01-21&end_date=2027-01-21', pastSummary],
] as const)('links a notification of an %s to %s', async (role, href, notification) => {
  server.me.member.role = role;
  await startTestSession();

  await getFakePushGateway().emitNotifications(notification);

  expect(getFakeNotifier().shown).toMatchObject([{ target: { href } }]);
});
