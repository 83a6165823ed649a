import type { Locator, Page } from '@playwright/test';

import type { ApiClient } from './apiClient';
import { getButton, signIn } from './app';

// A pan ignores the movement before it activates, so the steps must be small.
const TOUCH_STEP_DISTANCE = 10;

/** Open the More tab, and then the row whose title is rowTitle. */
export async function openMoreRow(page: Page, rowTitle: string) {
  await page.getByRole('tab').last().click();
  await getButton(page, new RegExp(`^${rowTitle}`)).click();
}

export async function signInAndOpenMoreRow(page: Page, member: ApiClient, rowTitle: string) {
  await signIn(page, member);
  await openMoreRow(page, rowTitle);
}

/** Touch handle and move distanceY down. Returns a function that ends the touch. */
export async function startTouchDrag(handle: Locator, distanceY: number) {
  const page = handle.page();
  const devTools = await page.context().newCDPSession(page);
  await handle.click({ trial: true });
  const { x, y, width, height } = (await handle.boundingBox())!;
  const stepCount = Math.ceil(Math.abs(distanceY) / TOUCH_STEP_DISTANCE);
  for (let step = 0; step <= stepCount; step += 1) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2, y: y + height / 2 + (distanceY * step) / stepCount }],
    });
  }
  return () => devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
