import type { Locator } from '@playwright/test';

import { getDevToolsSession } from './devTools';

// A pan ignores the movement before it activates, so the steps must be small.
const STEP_DISTANCE = 10;

/** Touch the center of target and move by offset. Returns a function that ends the touch. */
export async function startTouchDrag(target: Locator, offset: { x: number; y: number }) {
  const session = await getDevToolsSession(target.page());
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const stepCount = Math.ceil(Math.hypot(offset.x, offset.y) / STEP_DISTANCE);
  for (let step = 0; step <= stepCount; step += 1) {
    const progress = step / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + offset.x * progress, y: y + height / 2 + offset.y * progress },
      ],
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Drag a row to the left with one finger, which reveals its actions. */
export async function swipeRowLeft(row: Locator) {
  const endDrag = await startTouchDrag(row, { x: -150, y: 0 });
  await endDrag();
}
