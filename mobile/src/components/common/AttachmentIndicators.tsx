import { XStack } from '@tamagui/stacks';
import ImageIcon from 'lucide-react-native/icons/image';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';

export interface AttachmentIndicatorsProps {
  hasNote: boolean;
  photoCount: number;
}

/** The small icons on a list row whose record has a note or photos. */
export function AttachmentIndicators({
  hasNote,
  photoCount,
}: AttachmentIndicatorsProps): ReactNode {
  const { t } = useTranslation();
  const labels = [
    hasNote && t('common.hasNote'),
    photoCount > 0 && t('common.photoCount', { count: photoCount }),
  ].filter(Boolean);
  if (labels.length === 0) {
    return null;
  }
  return (
    <XStack role="img" aria-label={labels.join(', ')} gap="xs">
      {hasNote && <Icon icon={NotebookPen} color="textSecondary" size={13} />}
      {photoCount > 0 && <Icon icon={ImageIcon} color="textSecondary" size={13} />}
    </XStack>
  );
}
