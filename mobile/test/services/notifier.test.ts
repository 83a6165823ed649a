import * as Notifications from 'expo-notifications';

import { deviceNotifier } from '@/services/notifier';

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: async () => ({ granted: true }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const mockedModule = jest.mocked(Notifications);

it.each([
  ['iOS before the request', 'requestable', 'undetermined', false, true],
  ['Android 13 before the request', 'requestable', 'denied', false, true],
  ['an accepted request', 'granted', 'granted', true, true],
  ['a refused request', 'denied', 'denied', false, false],
  ['Android with notifications off in Settings', 'denied', 'denied', true, true],
])('reports %s as %s', async (_name, expectedStatus, status, granted, canAskAgain) => {
  const response = { status, granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
  mockedModule.getPermissionsAsync.mockResolvedValue(response);

  expect(await deviceNotifier.getPermission()).toMatchObject({ status: expectedStatus });
});

it('reports the tap that launched the app to the first subscriber only', () => {
  const content = { data: { href: '/notifications' } };
  const response = { notification: { request: { content } } };
  mockedModule.getLastNotificationResponse.mockReturnValue(
    response as unknown as Notifications.NotificationResponse,
  );
  mockedModule.clearLastNotificationResponse.mockImplementation(() =>
    mockedModule.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  deviceNotifier.subscribeToTaps(listener);
  deviceNotifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ href: '/notifications' }]]);
});
