import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type PhotoSource, useThumbnailSource } from '@/hooks/usePhotoSources';
import type { Photo } from '@/sync/photoOverlay';

import { usePhotoLabel } from '../PhotoTile';

export interface FullSizePhotoProps {
  photo: Photo;
  /** From useFullSizeSource. */
  imageProps: PhotoSource;
}

/** Fills its parent. The thumbnail shows until the full-size image covers it. */
export function FullSizePhoto({ photo, imageProps }: FullSizePhotoProps): ReactNode {
  const thumbnailProps = useThumbnailSource(photo);
  const layerProps = {
    alt: '',
    contentFit: 'contain',
    style: StyleSheet.absoluteFill,
  } as const;
  return (
    <View accessible role="img" aria-label={usePhotoLabel(photo)} style={StyleSheet.absoluteFill}>
      <Image {...layerProps} {...thumbnailProps} />
      {/* An image that is downscaled to the view's size would blur when it is zoomed. */}
      <Image {...layerProps} {...imageProps} allowDownscaling={false} />
    </View>
  );
}
