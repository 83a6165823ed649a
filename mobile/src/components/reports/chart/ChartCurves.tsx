import type { ReactNode } from 'react';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';
import type { ChartLayout, CurveAmounts } from '@/utils/chartLayout';

import { CURVE_COLORS, DASHED_STROKE } from './curveStyles';

// Income is drawn last, so that it stays visible where the two curves coincide.
const SOLID_CURVES = ['expense', 'income'] as const;

export interface ChartCurvesProps {
  layout: ChartLayout;
  curves: CurveAmounts;
  /** The bucket under the finger. Without one, a curve that ends early is marked at its end. */
  selectedIndex: number | null;
}

/** The content of the chart's Svg element. */
export function ChartCurves({ layout, curves, selectedIndex }: ChartCurvesProps): ReactNode {
  const palette = usePalette();
  const { plot, ticks, getX, getY, buildLinePath, buildAreaPath } = layout;
  const markedIndex = selectedIndex ?? curves.income.length - 1;
  const markedX = getX(markedIndex);
  const hasMarkers = selectedIndex !== null || markedX < plot.right;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {ticks.map(getY).map((y) => (
        <Line key={y} x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={palette.border} />
      ))}
      <Path
        d={buildLinePath(curves.previousIncome)}
        stroke={palette[CURVE_COLORS.previousIncome]}
        {...DASHED_STROKE}
      />
      {selectedIndex !== null && (
        <Line x1={markedX} x2={markedX} y1={0} y2={plot.bottom} stroke={palette.textSecondary} />
      )}
      {SOLID_CURVES.map((name) => {
        const color = palette[CURVE_COLORS[name]];
        const markedAmount = curves[name].at(markedIndex);
        return (
          <G key={name}>
            <Defs>
              <LinearGradient id={`${name}-fill`} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={color} stopOpacity={0.2} />
                <Stop offset={1} stopColor={color} stopOpacity={0.01} />
              </LinearGradient>
            </Defs>
            <Path d={buildAreaPath(curves[name])} fill={`url(#${name}-fill)`} />
            <Path d={buildLinePath(curves[name])} stroke={color} strokeWidth={2.25} />
            {hasMarkers && markedAmount !== undefined && (
              <Circle
                cx={markedX}
                cy={getY(markedAmount)}
                r={4.5}
                fill={color}
                stroke={palette.card}
                strokeWidth={2}
              />
            )}
          </G>
        );
      })}
    </G>
  );
}
