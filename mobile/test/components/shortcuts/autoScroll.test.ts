import { getAutoScrollVelocity } from '@/components/shortcuts/list/autoScroll';

it.each([
  [-100, -0.8],
  [32, -0.4],
  [250, 0],
  [496, 0.4],
  [700, 0.8],
])('with the row at %i of a 600-point viewport, scrolls at %d', (rowTop, expected) => {
  expect(getAutoScrollVelocity({ rowTop, rowHeight: 72, viewportHeight: 600 })).toBe(expected);
});
