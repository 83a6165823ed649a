import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { useFullSizeSource } from '@/hooks/usePhotoSources';
import type { Photo } from '@/sync/photoOverlay';
import { fitSize, NO_ZOOM, type Size } from '@/utils/zoom';

import { FullSizePhoto } from './FullSizePhoto';
import { PreviewNotice } from './PreviewNotice';
import { useZoomState, ZoomableView, type ZoomState } from './ZoomableView';

const PAGE_ANIMATION = { type: 'timing', duration: 220 } as const;
const SWIPE_THRESHOLD = 12;
// Mounts the current photo and one on each side. A decoded photo takes about 12 MB.
const RENDER_WINDOW_SIZE = 2;

/** Leave two-finger gestures and taps to the page. */
function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.maxPointers(1).activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

interface PhotoPageProps extends ZoomState {
  photo: Photo;
  viewport: Size;
}

function PhotoPage({ photo, viewport, ...zoomState }: PhotoPageProps): ReactNode {
  const { imageProps, isUnavailable, reloadPhoto } = useFullSizeSource(photo);
  return (
    <View>
      <ZoomableView {...zoomState} bounds={{ viewport, content: fitSize(photo, viewport) }}>
        <FullSizePhoto photo={photo} imageProps={imageProps} />
      </ZoomableView>
      {isUnavailable && <PreviewNotice onRetry={reloadPhoto} />}
    </View>
  );
}

export interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
  viewport: Size;
}

export function PhotoPager({ photos, index, onIndexChange, viewport }: PhotoPagerProps): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  const [initialIndex] = useState(index);
  const { zoom, isZoomed } = useZoomState();

  useEffect(() => {
    zoom.set(NO_ZOOM);
    if (carousel.current?.getCurrentIndex() !== index) {
      carousel.current?.scrollTo({ index, animated: false });
    }
  }, [index, zoom]);

  return (
    <Carousel
      ref={carousel}
      data={photos}
      keyExtractor={({ id }) => id}
      defaultIndex={initialIndex}
      loop={false}
      renderWindowSize={RENDER_WINDOW_SIZE}
      animation={PAGE_ANIMATION}
      scrollEnabled={!isZoomed}
      style={viewport}
      onConfigurePanGesture={configureSwipe}
      onSnapToItem={onIndexChange}
      renderItem={({ item }) => (
        <PhotoPage photo={item} viewport={viewport} zoom={zoom} isZoomed={isZoomed} />
      )}
    />
  );
}
