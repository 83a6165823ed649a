import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';
import { Resvg } from '@resvg/resvg-js';

import type { PhotoOwnerType, PhotoRead } from '@/api/generated/api.schemas';

import type { ApiClient } from './apiClient';
import { getButton } from './app';
import { API_URL } from './environment';

export const UPLOAD_URL = `${API_URL}/photos`;

/** A PNG of a silhouette, in the form that a file chooser takes. */
export function buildImageFile({ width = 600, height = 800, hue = 215 } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
    <rect width="100" height="100" fill="hsl(${hue}, 32%, 76%)" />
    <g fill="hsl(${hue}, 24%, 52%)">
      <circle cx="50" cy="42" r="14" /><ellipse cx="50" cy="96" rx="31" ry="35" />
    </g>
  </svg>`;
  const buffer = new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
  return { name: `photo-${hue}.png`, mimeType: 'image/png', buffer };
}

export function buildImageFiles(count: number) {
  return Array.from({ length: count }, (_, index) => buildImageFile({ hue: 215 + index * 155 }));
}

export async function uploadPhoto(
  member: ApiClient,
  ownerType: PhotoOwnerType,
  owner: { id: string },
  takenAt = new Date().toISOString(),
): Promise<PhotoRead> {
  const body = new FormData();
  body.set('id', randomUUID());
  body.set('owner_type', ownerType);
  body.set('owner_id', owner.id);
  body.set('taken_at', takenAt);
  body.set('file', new Blob([Uint8Array.from(buildImageFile().buffer)]));
  const headers = { Authorization: `Bearer ${member.accessToken}` };
  const response = await fetch(UPLOAD_URL, { method: 'POST', headers, body });
  expect(response.status).toBe(201);
  return response.json();
}

/** Press the library button of the open sheet, and choose files in the browser's picker. */
export async function chooseFromLibrary(
  page: Page,
  files: ReturnType<typeof buildImageFile>[],
  buttonName = 'Photo library',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

/** Wait until the topmost image in container has been decoded, at expectedWidth pixels. */
export async function expectImageLoaded(container: Locator, expectedWidth: number) {
  await expect(container.locator('img').last()).toHaveJSProperty('naturalWidth', expectedWidth);
}
