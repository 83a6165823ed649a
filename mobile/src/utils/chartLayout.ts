/** The geometry of a report's curves. */
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import type { SeriesBucket } from '@/api/generated/api.schemas';

import { type MinorUnits, toMinorUnits } from './money';

const APPROXIMATE_TICK_COUNT = 3;
// Gives the axis whole ticks when every amount is zero or tiny.
const MIN_AXIS_AMOUNT: MinorUnits = 1_000;

export type CurveName = 'income' | 'expense' | 'previousIncome';

/** The amounts of each curve by bucket index. A curve can end before the last bucket. */
export type CurveAmounts = Record<CurveName, MinorUnits[]>;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartLayout {
  plot: PlotArea;
  ticks: MinorUnits[];
  getX: (bucketIndex: number) => number;
  getY: (amount: MinorUnits) => number;
  buildLinePath: (amounts: MinorUnits[]) => string;
  buildAreaPath: (amounts: MinorUnits[]) => string;
}

export function hasTransactions({ income, expense }: SeriesBucket): boolean {
  return toMinorUnits(income) > 0 || toMinorUnits(expense) > 0;
}

/** Income and expense end with the started buckets, or with a transaction that is dated ahead. */
export function getCurveAmounts(series: SeriesBucket[], startedBucketCount: number): CurveAmounts {
  const usedBucketCount = series.map(hasTransactions).lastIndexOf(true) + 1;
  const drawnBuckets = series.slice(0, Math.max(startedBucketCount, usedBucketCount));
  return {
    income: drawnBuckets.map(({ income }) => toMinorUnits(income)),
    expense: drawnBuckets.map(({ expense }) => toMinorUnits(expense)),
    previousIncome: series.flatMap((bucket) => bucket.previous_income ?? []).map(toMinorUnits),
  };
}

export function findNearestBucket(
  x: number,
  { left, right }: Pick<PlotArea, 'left' | 'right'>,
  bucketCount: number,
): number {
  const toBucketIndex = scaleLinear([left, right], [0, bucketCount - 1]).clamp(true);
  return Math.round(toBucketIndex(x));
}

export function buildChartLayout(
  curves: CurveAmounts,
  bucketCount: number,
  plot: PlotArea,
): ChartLayout {
  const maxAmount = Math.max(MIN_AXIS_AMOUNT, ...Object.values(curves).flat());
  const xScale = scaleLinear([0, bucketCount - 1], [plot.left, plot.right]);
  const yScale = scaleLinear([0, maxAmount], [plot.bottom, plot.top]).nice(APPROXIMATE_TICK_COUNT);
  const getPointX = (_amount: MinorUnits, bucketIndex: number): number => xScale(bucketIndex);
  // A monotone curve never overshoots its points, so it cannot dip below zero.
  const buildLine = line(getPointX, yScale).curve(curveMonotoneX);
  const buildArea = area(getPointX, plot.bottom, yScale).curve(curveMonotoneX);
  return {
    plot,
    ticks: yScale.ticks(APPROXIMATE_TICK_COUNT),
    getX: xScale,
    getY: yScale,
    buildLinePath: (amounts) => buildLine(amounts) ?? '',
    buildAreaPath: (amounts) => buildArea(amounts) ?? '',
  };
}
