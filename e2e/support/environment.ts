import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const DATABASE_SUFFIX = '_e2e';

export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost/vezne_dev');
  url.pathname += DATABASE_SUFFIX;
  url.username ||= userInfo().username;
  return url.href;
}

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** The real server, and the browser preview that `npm run build:preview` exports. */
export function buildWebServers(serverOptions: string) {
  const cwd = process.cwd();
  return [
    {
      cwd,
      command: `poetry -C server run python -m dev --host 127.0.0.1 --port ${API_PORT} ${serverOptions}`,
      // Otherwise the 20:00 summary could arrive in the middle of any test.
      env: { SCHEDULER_ENABLED: 'false' },
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    {
      cwd,
      command: `npx sirv mobile/dev/dist --single --etag --quiet --port ${APP_PORT}`,
      url: APP_URL,
    },
  ];
}
