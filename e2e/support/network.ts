import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

import { API_URL } from './environment';

const API_PATTERN = `${API_URL}/**`;
const connections = new WeakMap<BrowserContext, { isOnline: boolean; sockets: WebSocketRoute[] }>();

/** Point the app at the test server, through a socket proxy that goOffline can cut. */
export async function connectToTestServer(context: BrowserContext) {
  const connection = { isOnline: true, sockets: [] as WebSocketRoute[] };
  connections.set(context, connection);
  await context.addInitScript(
    (apiUrl) => location.protocol === 'http:' && localStorage.setItem('dev.apiUrl', apiUrl),
    API_URL,
  );
  await context.routeWebSocket(/socket\.io/, async (socket) => {
    if (connection.isOnline) {
      connection.sockets.push(socket, socket.connectToServer());
    } else {
      await socket.close();
    }
  });
}

/** Make the server unreachable. The bundle still loads, so page.reload() is an offline restart. */
export async function goOffline(page: Page) {
  const connection = connections.get(page.context())!;
  connection.isOnline = false;
  await page.context().route(API_PATTERN, (route) => route.abort('internetdisconnected'));
  await Promise.all(connection.sockets.splice(0).map((socket) => socket.close()));
}

export async function goOnline(page: Page) {
  connections.get(page.context())!.isOnline = true;
  await page.context().unroute(API_PATTERN);
}
