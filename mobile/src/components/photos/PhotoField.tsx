import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';

import { DraftGrid, type DraftGridProps } from './DraftGrid';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { AddPhotoTile } from './Tile';

export interface PhotoFieldProps extends Pick<DraftGridProps, 'value' | 'onChange'> {
  /** The photos that the record already has, including queued ones. */
  existingCount?: number;
}

/** Collects drafts in a form, which passes them to enqueuePhotos when it is saved. */
export function PhotoField({ value, onChange, existingCount = 0 }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Field
      label={t('photos.title')}
      hint={existingCount > 0 ? t('photos.existingCount', { count: existingCount }) : undefined}
    >
      <DraftGrid value={value} onChange={onChange}>
        <AddPhotoTile onPress={() => setIsSheetOpen(true)} />
      </DraftGrid>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        photoCount={existingCount + value.length}
        onAdd={(drafts) => onChange([...value, ...drafts])}
      />
    </Field>
  );
}
