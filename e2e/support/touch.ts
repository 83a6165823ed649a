import type { Page } from '@playwright/test';

const STEP_COUNT = 8;

/** Move one finger for each [startX, endX] along the middle of the screen. Two make a pinch. */
export async function dragFingers(page: Page, ...paths: [startX: number, endX: number][]) {
  const session = await page.context().newCDPSession(page);
  const y = page.viewportSize()!.height / 2;
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / STEP_COUNT,
        y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
