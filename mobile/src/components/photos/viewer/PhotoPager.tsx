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

/** Leave two-finger gestures and taps to the page. */
function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.maxPointers(1).activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

interface PhotoPageProps extends ZoomState {
  photo: Photo;
  viewport: Size;
  isCurrent: boolean;
}

function PhotoPage({ photo, viewport, isCurrent, ...zoomState }: PhotoPageProps): ReactNode {
  const { imageProps, isUnavailable, reloadPhoto } = useFullSizeSource(photo);
  return (
    <View aria-hidden={!isCurrent}>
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
      renderWindowSize={3}
      animation={PAGE_ANIMATION}
      scrollEnabled={!isZoomed}
      style={viewport}
      onConfigurePanGesture={configureSwipe}
      onSnapToItem={onIndexChange}
      renderItem={({ item }) => (
        <PhotoPage
          photo={item}
          viewport={viewport}
          isCurrent={item === photos[index]}
          zoom={zoom}
          isZoomed={isZoomed}
        />
      )}
    />
  );
}
