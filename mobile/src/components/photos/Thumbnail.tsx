import { YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useThumbnailSource } from '@/hooks/usePhotoSources';
import type { Photo } from '@/sync/photoOverlay';
import type { PhotoDraft } from '@/sync/upload';

export interface ThumbnailProps {
  photo: Photo;
}

/** Fills its parent. The icon shows until the image covers it. */
export function Thumbnail({ photo }: ThumbnailProps): ReactNode {
  return (
    <YStack aria-hidden position="absolute" inset={0} alignItems="center" justifyContent="center">
      <Icon icon={ImageIcon} color="textSecondary" />
      <Image
        {...useThumbnailSource(photo)}
        recyclingKey={photo.id}
        style={StyleSheet.absoluteFill}
      />
    </YStack>
  );
}

export interface DraftThumbnailProps {
  draft: PhotoDraft;
}

export function DraftThumbnail({ draft }: DraftThumbnailProps): ReactNode {
  return <Image alt="" source={draft.uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />;
}
