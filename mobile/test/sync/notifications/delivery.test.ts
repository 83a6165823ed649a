import type { NotificationRead } from '@/api/generated/api.schemas';
import { getServices, setServices } from '@/services/registry';
import { syncNotificationsInBackground } from '@/sync/notifications/backgroundSync';
import { socketPushGateway } from '@/sync/notifications/socketPushGateway';
import { restoreSession, signOut } from '@/sync/sessionLifecycle';

import { server } from '../../fakes/server';
import { getFakeSocket } from '../../fakes/socket';
import { buildAppointment } from '../../support/appointments';
import {
  buildTransactionNotification,
  flushPendingWork,
  getFakeNotifier,
  listShownTitles,
  returnToForeground,
  serveNotifications,
  servePreferences,
} from '../../support/notifications';
import { restartApp, startTestSession, stopApp } from '../../support/session';

let storedNotifications: NotificationRead[];

function announceNotification() {
  getFakeSocket().receiveEvent('notification.created');
}

async function signIn() {
  await startTestSession();
  await flushPendingWork();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-22T08:00+03:00') });
  setServices({ ...getServices(), pushGateway: socketPushGateway });
  storedNotifications = serveNotifications();
  servePreferences();
  server.setHandler('PUT /me/device-token', () => ({ status: 204 }));
});

it.each([
  ['a socket event', announceNotification],
  ['a reconnect', () => getFakeSocket().receiveEvent('connect')],
  ['a return to the foreground', returnToForeground],
  ['a restart', restartApp],
])('shows a new notification after %s', async (_name, triggerFetch) => {
  await signIn();
  storedNotifications.push(buildTransactionNotification());

  await triggerFetch();
  await flushPendingWork();

  expect(listShownTitles()).toEqual(['₺1,500 income']);
});

it('does not replay notifications from before the sign-in', async () => {
  storedNotifications.push(buildTransactionNotification());
  await signIn();

  getFakeSocket().receiveEvent('connect');
  await flushPendingWork();

  expect(listShownTitles()).toEqual([]);
});

it('shows a notification once when several triggers coincide', async () => {
  await signIn();
  storedNotifications.push(buildTransactionNotification());

  announceNotification();
  returnToForeground();
  await Promise.all([syncNotificationsInBackground(), flushPendingWork()]);

  expect(listShownTitles()).toEqual(['₺1,500 income']);
});

it('does not show a notification again after a restart', async () => {
  await signIn();
  storedNotifications.push(buildTransactionNotification());
  announceNotification();
  await flushPendingWork();

  await restartApp();
  await flushPendingWork();

  expect(listShownTitles()).toEqual(['₺1,500 income']);
});

it('shows a backlog as one summary', async () => {
  await signIn();
  storedNotifications.push(...Array.from({ length: 3 }, () => buildTransactionNotification()));

  getFakeSocket().receiveEvent('connect');
  await flushPendingWork();

  expect(listShownTitles()).toEqual(['3 new notifications']);
});

it('repeats a failed fetch on the next trigger', async () => {
  await signIn();
  server.setHandler('GET /notifications', () => null);
  announceNotification();
  await flushPendingWork();
  serveNotifications().push(buildTransactionNotification());

  returnToForeground();
  await flushPendingWork();

  expect(listShownTitles()).toEqual(['₺1,500 income']);
});

it('does not show a notification whose response arrives after sign-out', async () => {
  await signIn();
  server.setHandler('GET /notifications', async () => {
    await signOut();
    return { status: 200, data: { items: [buildTransactionNotification()], next_cursor: null } };
  });

  announceNotification();
  await flushPendingWork();

  expect(listShownTitles()).toEqual([]);
});

describe('the background task', () => {
  beforeEach(async () => {
    await signIn();
    await stopApp();
  });

  it('restores the session and shows what the closed app missed', async () => {
    storedNotifications.push(buildTransactionNotification());

    await syncNotificationsInBackground();

    expect(listShownTitles()).toEqual(['₺1,500 income']);
  });

  it('schedules the reminder of an appointment booked while the app was closed', async () => {
    server.getCollection('appointments').add(buildAppointment());

    await syncNotificationsInBackground();

    expect(getFakeNotifier().scheduled.size).toBe(1);
  });

  it('shares one session with an app that starts at the same time', async () => {
    const subscribe = jest.spyOn(socketPushGateway, 'onReceive');

    await Promise.all([syncNotificationsInBackground(), restoreSession()]);

    expect(subscribe).toHaveBeenCalledTimes(1);
  });
});

it('sends no request from the background task while signed out', async () => {
  await syncNotificationsInBackground();

  expect(server.requests).toEqual([]);
});
