import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import { refreshTokens } from '@/api/client';
import { checkConnectivity } from '@/api/connectivity';
import { getServices } from '@/services/registry';
import { type Credentials, useSessionStore } from '@/stores/session';

import { type ChangedEntity, invalidateAllQueries, invalidateEntity } from './invalidation';
import { getBackoffDelay } from './retryPolicy';

const listeners = {
  connect: new Set<() => void>(),
  'notification.created': new Set<() => void>(),
};

/** Listen to an event of the current and every later socket. Returns an unsubscribe function. */
export function subscribeToSocketEvent(
  event: keyof typeof listeners,
  listener: () => void,
): () => void {
  listeners[event].add(listener);
  return () => listeners[event].delete(listener);
}

/** Keep a socket open and invalidate queries on its events. Returns a function that closes it. */
export function startLiveEvents(): () => void {
  let usedCredentials: Credentials | null = null;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = io(getServices().apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    // The built-in reconnection stops when the server closes or refuses a socket.
    reconnection: false,
    auth: (sendAuth) => {
      usedCredentials = useSessionStore.getState().credentials;
      sendAuth({ token: usedCredentials?.tokens.access_token });
    },
  });

  function connectSocket(): void {
    clearTimeout(reconnectTimer);
    socket.connect();
  }

  function scheduleReconnect(): void {
    failureCount += 1;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(connectSocket, getBackoffDelay(failureCount));
  }

  socket.on('connect', () => {
    failureCount = 0;
    void invalidateAllQueries();
  });
  socket.on('disconnect', () => {
    checkConnectivity();
    scheduleReconnect();
  });
  socket.on('connect_error', (error) => {
    scheduleReconnect();
    if (error.message === 'unauthorized' && usedCredentials) {
      // If the refresh fails, the next attempt is refused too and repeats it.
      refreshTokens(usedCredentials).catch(() => undefined);
    }
  });
  socket.on('activity.created', ({ entity }: { entity: ChangedEntity }) =>
    invalidateEntity(entity),
  );
  for (const [event, eventListeners] of Object.entries(listeners)) {
    socket.on(event, () => eventListeners.forEach((listener) => listener()));
  }

  const unsubscribers = [
    onlineManager.subscribe((isOnline) => isOnline && connectSocket()),
    focusManager.subscribe((isFocused) => isFocused && connectSocket()),
  ];

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(reconnectTimer);
    socket.off().disconnect();
  };
}
