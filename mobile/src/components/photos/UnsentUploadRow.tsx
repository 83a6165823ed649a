import { XStack, YStack } from '@tamagui/stacks';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMe } from '@/hooks/useMe';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import { toPhoto } from '@/sync/photoOverlay';
import type { Upload } from '@/sync/upload';
import { retryUpload } from '@/sync/uploadQueue';

import { confirmPhotoRemoval } from './confirmPhotoRemoval';
import { openViewer } from './navigation';
import { Thumbnail } from './Thumbnail';
import { Tile } from './Tile';
import { translateUploadFailure } from './uploadFailures';
import { useUploadStatusText } from './UploadIndicator';

export interface UnsentUploadRowProps {
  upload: Upload;
}

/** A row of a RowGroup on the screen of unsent entries. */
export function UnsentUploadRow({ upload }: UnsentUploadRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useClinicTime();
  const photo = toPhoto(upload, useMe().member.id);
  const pendingText = useUploadStatusText(upload.id);
  const { owner, failure } = upload;
  return (
    <YStack>
      <Row
        title={t(`photos.owners.${owner.type}`)}
        value={formatTimestamp(upload.queuedAt)}
        subtitle={
          failure ? (
            <Badge icon={CircleAlert} tone="red" label={t('photos.upload.failed')} />
          ) : (
            <Badge icon={RefreshCw} tone="amber" label={pendingText} />
          )
        }
        leading={
          <Tile width={40} borderRadius={10}>
            <Thumbnail photo={photo} />
          </Tile>
        }
        onPress={() => openViewer({ owner_type: owner.type, owner_id: owner.id }, upload.id)}
      />
      {failure && (
        <YStack gap="sm" paddingHorizontal="lg" paddingBottom="md">
          <Banner
            icon={CircleAlert}
            tone="red"
            title={translateUploadFailure(failure)}
            message={
              failure === 'clinic_read_only' ? t('sync.unsent.sentAfterActivation') : undefined
            }
          />
          <XStack flexWrap="wrap" justifyContent="flex-end" gap="sm">
            <Button
              isCompact
              variant="destructiveText"
              label={t('photos.discard')}
              onPress={() => confirmPhotoRemoval(photo)}
            />
            <Button
              isCompact
              label={t('common.retry')}
              onPress={() => retryUpload(upload).catch(showErrorToast)}
            />
          </XStack>
        </YStack>
      )}
    </YStack>
  );
}
