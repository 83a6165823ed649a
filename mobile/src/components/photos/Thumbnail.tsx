import { YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useThumbnailSource } from '@/hooks/usePhotoSources';
import type { Photo } from '@/sync/photoOverlay';
import type { PhotoDraft } from '@/sync/upload';

export interface ImageBackdropProps {
  children: ReactNode;
}

/** Fills its parent, which carries the label. Its icon shows until an image covers it. */
export function ImageBackdrop({ children }: ImageBackdropProps): ReactNode {
  return (
    <YStack aria-hidden position="absolute" inset={0} alignItems="center" justifyContent="center">
      <Icon icon={ImageIcon} color="textSecondary" />
      {children}
    </YStack>
  );
}

export interface ThumbnailProps {
  photo: Photo;
}

export function Thumbnail({ photo }: ThumbnailProps): ReactNode {
  const imageProps = useThumbnailSource(photo);
  return (
    <ImageBackdrop>
      <Image {...imageProps} recyclingKey={photo.id} style={StyleSheet.absoluteFill} />
    </ImageBackdrop>
  );
}

export interface DraftThumbnailProps {
  draft: PhotoDraft;
}

export function DraftThumbnail({ draft }: DraftThumbnailProps): ReactNode {
  return (
    <ImageBackdrop>
      <Image source={draft.uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />
    </ImageBackdrop>
  );
}
