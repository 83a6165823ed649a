import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

import { DraftGrid } from './DraftGrid';
import type { PhotoFieldProps } from './PhotoField';
import { PhotoSourceSheet } from './PhotoSourceSheet';

/** The compact form of PhotoField, for Quick Entry. Its sheet shows the drafts. */
export function PhotoChip({ value, onChange, existingCount = 0 }: PhotoFieldProps): ReactNode {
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
