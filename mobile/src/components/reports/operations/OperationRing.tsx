import { YStack } from '@tamagui/stacks';
import { arc, pie } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';
import type { OperationSlice } from '@/utils/operationSlices';

const SIZE = 104;
const RADII = { outerRadius: SIZE / 2, innerRadius: SIZE / 2 - 15 };
const GAP_ANGLE = 0.05;

const computeAngles = pie<OperationSlice>()
  .value(({ amount }) => amount)
  .sort(null)
  .padAngle(GAP_ANGLE);
const buildArcPath = arc().cornerRadius(3);

export interface OperationRingProps {
  slices: OperationSlice[];
  /** Shown in the middle. */
  children: ReactNode;
}

/** Decorative: the rows beside it hold the same figures as text. */
export function OperationRing({ slices, children }: OperationRingProps): ReactNode {
  const palette = usePalette();
  return (
    <YStack aria-hidden width={SIZE} height={SIZE} alignItems="center" justifyContent="center">
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        {computeAngles(slices).map(({ data: { tone }, ...angles }) => (
          <Path key={tone} d={buildArcPath({ ...angles, ...RADII }) ?? ''} fill={palette[tone]} />
        ))}
      </Svg>
      {children}
    </YStack>
  );
}
