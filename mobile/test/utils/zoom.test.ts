import { clampZoom, fitSize, NO_ZOOM, scaleZoom } from '@/utils/zoom';

const BOUNDS = { viewport: { width: 400, height: 800 }, content: { width: 400, height: 300 } };
const CENTER = { x: 200, y: 400 };

it.each([
  [800, 600, { width: 400, height: 300 }],
  [100, 400, { width: 200, height: 800 }],
])('fits a %i × %i image in the viewport', (width, height, expectedSize) => {
  expect(fitSize({ width, height }, BOUNDS.viewport)).toEqual(expectedSize);
});

it('keeps the point under the fingers still while it scales', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 400 }, BOUNDS)).toEqual({ scale: 2, x: -100, y: 0 });
});

it('limits the scale to 6', () => {
  expect(scaleZoom(NO_ZOOM, 50, CENTER, BOUNDS).scale).toBe(6);
});

it('centers the image when it is scaled back down', () => {
  expect(scaleZoom({ scale: 3, x: 150, y: 40 }, 0.1, CENTER, BOUNDS)).toEqual(NO_ZOOM);
});

it("stops a pan at the image's edges", () => {
  expect(clampZoom({ scale: 4, x: 900, y: -900 }, BOUNDS)).toEqual({ scale: 4, x: 600, y: -200 });
});
