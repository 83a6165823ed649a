import { buildChartLayout, findNearestBucket, getCurveAmounts } from '@/utils/chartLayout';

import { buildBucket } from '../support/reportBuilders';

const PLOT = { left: 50, right: 350, top: 10, bottom: 110 };

function buildLayout(income: number[]) {
  return buildChartLayout({ income, expense: [], previousIncome: [] }, income.length, PLOT);
}

describe('getCurveAmounts', () => {
  it('ends income with the started buckets', () => {
    const series = [buildBucket({ income: '5.00' }), buildBucket(), buildBucket()];

    expect(getCurveAmounts(series, 2).income).toEqual([500, 0]);
  });

  it('extends the curves to a transaction that is dated ahead', () => {
    const series = [buildBucket(), buildBucket({ expense: '5.00' }), buildBucket()];

    expect(getCurveAmounts(series, 1).expense).toEqual([0, 500]);
  });

  it('draws the whole previous period', () => {
    const series = ['1.00', '2.00', null].map((previous_income) =>
      buildBucket({ previous_income }),
    );

    expect(getCurveAmounts(series, 1).previousIncome).toEqual([100, 200]);
  });
});

describe('buildChartLayout', () => {
  it('keeps every control point of a spiky curve at or above zero', () => {
    const amounts = [0, 900_000, 0, 0, 100, 700_000, 0];

    const path = buildLayout(amounts).buildLinePath(amounts);

    const coordinates = path.match(/-?[\d.]+/g)!.map(Number);
    const yCoordinates = coordinates.filter((_, index) => index % 2 === 1);
    expect(Math.max(...yCoordinates)).toBe(PLOT.bottom);
  });

  it.each([
    [0, [0, 500, 1_000]],
    [2_750_00, [0, 1_000_00, 2_000_00, 3_000_00]],
  ])('gives a maximum of %i round ticks that cover it', (maxAmount, expected) => {
    expect(buildLayout([0, maxAmount]).ticks).toEqual(expected);
  });
});

describe('findNearestBucket', () => {
  it.each([
    [0, 0],
    [160, 1],
    [999, 3],
  ])('maps x %i to bucket %i', (x, expected) => {
    expect(findNearestBucket(x, PLOT, 4)).toBe(expected);
  });
});
