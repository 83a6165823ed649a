import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { NotificationPreferencesRead, NotificationRead } from '@/api/generated/api.schemas';
import { errors } from '@/i18n/locales/en/errors';

import { buildError, server } from '../fakes/server';
import { buildTransaction } from '../support/builders';
import { pressButton, pressSwitch } from '../support/interactions';
import {
  buildTransactionNotification,
  flushPendingWork,
  getFakeNotifier,
  getFakePushGateway,
  returnToForeground,
  serveNotifications,
  servePreferences,
} from '../support/notifications';
import { renderApp } from '../support/renderApp';

const DENIED_TITLE = 'Notifications are off on this phone';

let notifications: NotificationRead[];
let preferences: NotificationPreferencesRead;

beforeEach(() => {
  notifications = serveNotifications();
  preferences = servePreferences();
});

describe('the permission card on Today', () => {
  beforeEach(() => {
    getFakeNotifier().permission.status = 'requestable';
  });

  it('is absent while there is nothing to be notified of', async () => {
    await renderApp('/');
    await act(flushPendingWork);

    expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
  });

  it('is dismissed without a system request', async () => {
    notifications.push(buildTransactionNotification());
    await renderApp('/');

    await pressButton('Not now');

    expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
    expect(getFakeNotifier().permission.status).toBe('requestable');
  });
});

describe("a transaction's notification", () => {
  beforeEach(() => {
    server.transactions.add(buildTransaction({ id: 'transaction-1', note: 'Paid in full' }));
    notifications.push(buildTransactionNotification({ id: 7, entity_id: 'transaction-1' }));
  });

  it('opens its record from the system tray', async () => {
    await renderApp('/notification-preferences');
    await act(() => getFakePushGateway().emitNotifications(...notifications));

    await act(() => getFakeNotifier().tapNewestNotification());

    expect(await screen.findByText('Paid in full')).toBeOnTheScreen();
  });

  it('opens its record from the list', async () => {
    await renderApp('/notifications');

    await pressButton(/₺1,500 income/);

    expect(await screen.findByText('Paid in full')).toBeOnTheScreen();
  });

  it('is marked read on reconnect if it was opened offline', async () => {
    await renderApp('/notifications');
    await screen.findByText('₺1,500 income');
    await act(() => onlineManager.setOnline(false));
    await pressButton(/₺1,500 income/);
    expect(server.listRequests('POST /notifications/read')).toEqual([]);

    await act(() => onlineManager.setOnline(true));

    await waitFor(() =>
      expect(server.listRequests('POST /notifications/read')).toMatchObject([
        { body: { first_id: 7, last_id: 7 } },
      ]),
    );
  });
});

describe('the preferences screen', () => {
  it('saves a switch in a read-only clinic', async () => {
    server.me.clinic.status = 'read_only';
    await renderApp('/notification-preferences');

    await pressSwitch(/^Appointment reminders/);

    await waitFor(() => expect(preferences.reminders).toBe(false));
  });

  it('reverts a switch whose save failed', async () => {
    server.setHandler('PATCH /me/notification-preferences', () =>
      buildError(503, 'database_unavailable'),
    );
    await renderApp('/notification-preferences');

    await pressSwitch(/^Appointment reminders/);

    await screen.findByText(errors.codes.database_unavailable);
    expect(screen.getByRole('switch', { name: /^Appointment reminders/ })).toBeChecked();
  });

  it('links to Settings when the permission is denied', async () => {
    getFakeNotifier().permission.status = 'denied';
    await renderApp('/notification-preferences');

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('removes the denied notice when the member returns with the permission', async () => {
    getFakeNotifier().permission.status = 'denied';
    await renderApp('/notification-preferences');
    await screen.findByText(DENIED_TITLE);
    getFakeNotifier().permission.status = 'granted';

    await act(returnToForeground);

    await waitFor(() => expect(screen.queryByText(DENIED_TITLE)).toBeNull());
  });
});
