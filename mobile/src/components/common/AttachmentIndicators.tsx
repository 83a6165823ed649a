import { XStack } from '@tamagui/stacks';
import ImageIcon from 'lucide-react-native/icons/image';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { useQueuedPhotoCount } from '@/hooks/useUploads';

export interface AttachmentIndicatorsProps {
  record: { id: string; photo_count: number };
  hasNote: boolean;
}

/** The small icons on a list row whose record has a note or photos, queued ones included. */
export function AttachmentIndicators({ record, hasNote }: AttachmentIndicatorsProps): ReactNode {
  const { t } = useTranslation();
  const photoCount = record.photo_count + useQueuedPhotoCount(record.id);
  const labels = [
    hasNote && t('common.hasNote'),
    photoCount > 0 && t('common.photoCount', { count: photoCount }),
  ].filter(Boolean);
  if (labels.length === 0) {
    return null;
  }
  return (
    <XStack role="img" aria-label={labels.join(', ')} gap="xs">
      {hasNote && <Icon icon={StickyNote} color="textSecondary" size={13} />}
      {photoCount > 0 && <Icon icon={ImageIcon} color="textSecondary" size={13} />}
    </XStack>
  );
}
