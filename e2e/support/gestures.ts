import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;
const STEP_DISTANCE = 18;

/** Drag a row to the left with one finger, which reveals its actions. */
export async function swipeRowLeft(row: Locator) {
  await row.click({ trial: true });
  const box = (await row.boundingBox())!;
  const session = await row.page().context().newCDPSession(row.page());
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + box.width - (step + 1) * STEP_DISTANCE, y: box.y + 20 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
