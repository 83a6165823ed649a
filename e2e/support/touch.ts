import type { Page } from '@playwright/test';

import { getDevToolsSession } from './devTools';

const STEP_COUNT = 8;
const STEP_SECONDS = 0.016;

/** Move one finger for each [startX, endX] along the middle of the screen. Two make a pinch. */
export async function dragFingers(page: Page, ...paths: [startX: number, endX: number][]) {
  const session = await getDevToolsSession(page);
  const y = page.viewportSize()!.height / 2;
  // Explicit timestamps keep the gesture's velocity independent of the machine's load.
  const startTime = Date.now() / 1000 - STEP_COUNT * STEP_SECONDS;
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      timestamp: startTime + step * STEP_SECONDS,
      touchPoints: paths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / STEP_COUNT,
        y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    timestamp: startTime + STEP_COUNT * STEP_SECONDS,
    touchPoints: [],
  });
}
