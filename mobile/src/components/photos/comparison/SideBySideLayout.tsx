import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { space } from '@/theme/metrics';
import { fitSize } from '@/utils/zoom';

import { ComparedPhoto, ComparisonLabel, type ComparisonLayoutProps } from './ComparedPhoto';
import { useZoomState, ZoomableView } from '../viewer/ZoomableView';

const SIDES = ['before', 'after'] as const;

/** Two panes that zoom together. Landscape photos are stacked. */
export function SideBySideLayout({ area, ...photos }: ComparisonLayoutProps): ReactNode {
  const zoomState = useZoomState();
  const isStacked = photos.before.width > photos.before.height;
  const viewport = isStacked
    ? { ...area, height: (area.height - space.xs) / 2 }
    : { ...area, width: (area.width - space.xs) / 2 };
  return (
    <YStack flexDirection={isStacked ? 'column' : 'row'} gap="xs">
      {SIDES.map((side) => (
        <YStack key={side} overflow="hidden" borderRadius="control" backgroundColor="background">
          <ZoomableView
            {...zoomState}
            bounds={{ viewport, content: fitSize(photos[side], viewport) }}
          >
            <ComparedPhoto photo={photos[side]} />
          </ZoomableView>
          <ComparisonLabel photo={photos[side]} side={side} />
        </YStack>
      ))}
    </YStack>
  );
}
