import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

import { DraftGrid, type DraftGridProps } from './DraftGrid';
import { PhotoSourceSheet } from './PhotoSourceSheet';

export interface PhotoChipProps extends Pick<DraftGridProps, 'value' | 'onChange'> {
  /** The photos that the record already has, including queued ones. */
  existingCount: number;
}

/** The compact variant of FormPhotoField, for Quick Entry. Its sheet shows the drafts. */
export function PhotoChip({ value, onChange, existingCount }: PhotoChipProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const photoCount = existingCount + value.length;
  return (
    <>
      <Chip
        icon={Camera}
        label={photoCount > 0 ? t('common.photoCount', { count: photoCount }) : t('photos.photo')}
        isSelected={photoCount > 0}
        onPress={() => setIsSheetOpen(true)}
      />
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        photoCount={photoCount}
        onAdd={(drafts) => onChange([...value, ...drafts])}
      >
        {value.length > 0 && <DraftGrid value={value} onChange={onChange} />}
      </PhotoSourceSheet>
    </>
  );
}
