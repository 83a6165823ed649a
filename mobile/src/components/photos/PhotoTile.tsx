import { XStack } from '@tamagui/stacks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClinicTime } from '@/hooks/useClinicTime';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import type { Photo, PhotoScope } from '@/sync/photoOverlay';
import { retryUpload } from '@/sync/uploadQueue';

import { openViewer } from './navigation';
import { Thumbnail } from './Thumbnail';
import { TILE_LAYOUT } from './Tile';
import { UploadIndicator, useUploadStatusText } from './UploadIndicator';

/** "Photo, 4 Jan, 14:20" */
export function usePhotoLabel(photo: Photo): string {
  const { t } = useTranslation();
  return t('photos.label', { time: useClinicTime().formatTimestamp(photo.taken_at) });
}

function RetryBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack
      flexWrap="wrap"
      alignItems="center"
      justifyContent="center"
      columnGap={3}
      paddingHorizontal={6}
      paddingVertical={5}
      borderRadius={12}
      backgroundColor="mediaScrim"
    >
      <Icon icon={RefreshCw} color="onMedia" size={12} />
      <Text variant="label" weight="semibold" color="onMedia">
        {t('photos.upload.retry')}
      </Text>
    </XStack>
  );
}

export interface PhotoTileProps {
  photo: Photo;
  /** The photos that the viewer pages through. */
  scope: PhotoScope;
}

/** A press opens the viewer, or retries the upload if it has failed. */
export function PhotoTile({ photo, scope }: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const label = usePhotoLabel(photo);
  const pendingText = useUploadStatusText(photo.id);
  const { upload, upload_state: state } = photo;
  const labels = {
    uploaded: label,
    pending: `${label}. ${pendingText}`,
    failed: `${label}. ${t('photos.upload.failed')}. ${t('common.retry')}`,
  };

  function handlePress(): void {
    if (state === 'failed' && upload) {
      retryUpload(upload).catch(showErrorToast);
    } else {
      openViewer(scope, photo.id);
    }
  }

  return (
    <Touchable {...TILE_LAYOUT} aria-label={labels[state]} onPress={handlePress}>
      <Thumbnail photo={photo} />
      {state === 'pending' && <UploadIndicator uploadId={photo.id} />}
      {state === 'failed' && <RetryBadge />}
    </Touchable>
  );
}
