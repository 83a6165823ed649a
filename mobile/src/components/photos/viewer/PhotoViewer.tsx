import { YStack } from '@tamagui/stacks';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useMe } from '@/hooks/useMe';
import type { Photo } from '@/sync/photoOverlay';

import { confirmPhotoRemoval } from '../confirmPhotoRemoval';
import { MeasuredArea, MediaScreen } from '../MediaScreen';
import { PhotoCaption } from './PhotoCaption';
import { PhotoPager } from './PhotoPager';
import { ThumbnailStrip } from './ThumbnailStrip';

/** The index follows its photo when the list changes. If that photo is deleted, the next shows. */
function useCurrentIndex(photos: Photo[], initialId: string): [number, (index: number) => void] {
  const photoIds = photos.map(({ id }) => id);
  const [selection, setSelection] = useState({
    id: initialId,
    index: Math.max(photoIds.indexOf(initialId), 0),
  });
  const currentIndex = photoIds.includes(selection.id)
    ? photoIds.indexOf(selection.id)
    : Math.min(selection.index, photos.length - 1);
  return [currentIndex, (index) => setSelection({ id: photoIds[index], index })];
}

export interface PhotoViewerProps {
  /** Must not be empty. */
  photos: Photo[];
  initialId: string;
  isGallery: boolean;
}

export function PhotoViewer({ photos, initialId, isGallery }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { member, isAdmin, isReadOnly } = useMe();
  const [index, setIndex] = useCurrentIndex(photos, initialId);
  const photo = photos[index];
  const pagingProps = { photos, index, onIndexChange: setIndex };
  return (
    <MediaScreen>
      <StackHeader
        title={t('photos.position', { position: index + 1, total: photos.length })}
        actions={
          (isAdmin || photo.uploaded_by === member.id) && (
            <IconButton
              icon={Trash}
              label={t('common.delete')}
              disabled={isReadOnly && photo.upload_state === 'uploaded'}
              onPress={() => confirmPhotoRemoval(photo)}
            />
          )
        }
      />
      <MeasuredArea>
        {/* The key restarts the carousel at index when a photo is added or removed. */}
        {(viewport) => <PhotoPager key={photos.length} {...pagingProps} viewport={viewport} />}
      </MeasuredArea>
      <YStack gap="md" paddingTop="md">
        {photos.length > 1 && <ThumbnailStrip {...pagingProps} />}
        <PhotoCaption photo={photo} isInGallery={isGallery} />
      </YStack>
    </MediaScreen>
  );
}
