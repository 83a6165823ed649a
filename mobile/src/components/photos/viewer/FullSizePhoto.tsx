import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type PhotoSource, useThumbnailSource } from '@/hooks/usePhotoSources';
import type { Photo } from '@/sync/photoOverlay';

import { usePhotoLabel } from '../PhotoTile';
import { ImageBackdrop } from '../Thumbnail';

const LAYER_PROPS = { contentFit: 'contain', style: StyleSheet.absoluteFill } as const;

export interface FullSizePhotoProps {
  photo: Photo;
  /** From useFullSizeSource. */
  imageProps: PhotoSource;
}

/** Fills its parent. The thumbnail shows until the full-size image covers it. */
export function FullSizePhoto({ photo, imageProps }: FullSizePhotoProps): ReactNode {
  const thumbnailProps = useThumbnailSource(photo);
  const label = usePhotoLabel(photo);
  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <ImageBackdrop>
        <Image {...LAYER_PROPS} {...thumbnailProps} />
        {/* An image that is downscaled to the view's size would blur when it is zoomed. */}
        <Image {...LAYER_PROPS} {...imageProps} allowDownscaling={false} />
      </ImageBackdrop>
    </View>
  );
}
