import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMemberNames } from '@/hooks/useMembers';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import type { Photo } from '@/sync/photoOverlay';
import { retryUpload } from '@/sync/uploadQueue';

import { useUploadStatusText } from '../UploadIndicator';

const STATUS_COLORS = { uploaded: 'textSecondary', pending: 'amber', failed: 'red' } as const;

export interface PhotoCaptionProps {
  photo: Photo;
  /** In a patient's gallery, a photo of an appointment links to it. */
  isInGallery: boolean;
}

/** When the photo was taken, and who added it or how far its upload is. */
export function PhotoCaption({ photo, isInGallery }: PhotoCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useClinicTime();
  const name = useMemberNames().getMemberName(photo.uploaded_by);
  const { upload, upload_state: state } = photo;
  const statusTexts = {
    uploaded: t('photos.viewer.addedBy', { name }),
    pending: useUploadStatusText(photo.id),
    failed: t('photos.upload.failed'),
  };
  return (
    <XStack alignItems="center" gap="md" minHeight="touchTarget" paddingHorizontal="lg">
      <Avatar name={name} />
      <YStack flex={1} gap={1}>
        <Text weight="semibold" numberOfLines={1}>
          {`${formatShortDate(photo.taken_at)} · ${formatTime(photo.taken_at)}`}
        </Text>
        <Text variant="caption" color={STATUS_COLORS[state]} numberOfLines={1}>
          {statusTexts[state]}
        </Text>
      </YStack>
      {state === 'failed' && upload && (
        <Button
          isCompact
          label={t('common.retry')}
          onPress={() => retryUpload(upload).catch(showErrorToast)}
        />
      )}
      {isInGallery && photo.owner_type === 'appointment' && (
        <IconButton
          icon={CalendarDays}
          label={t('photos.viewer.openAppointment')}
          onPress={() => router.navigate(`/appointments/${photo.owner_id}`)}
        />
      )}
    </XStack>
  );
}
