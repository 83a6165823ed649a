import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { useQueuedPhotoCount } from '@/hooks/useUploads';
import type { PhotoDraft } from '@/sync/upload';

import { DraftGrid } from './DraftGrid';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { AddPhotoTile } from './Tile';

export interface FormPhotoFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, PhotoDraft[]>;
  /** Its stored and queued photos count toward the limit. */
  record: { id: string; photo_count: number };
}

/** Collects drafts in a form, which passes them to enqueuePhotos when it is saved. */
export function FormPhotoField<Values extends FieldValues>({
  control,
  name,
  record,
}: FormPhotoFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const drafts: PhotoDraft[] = value;
  const existingCount = record.photo_count + useQueuedPhotoCount(record.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Field
      label={t('photos.title')}
      hint={existingCount > 0 ? t('photos.existingCount', { count: existingCount }) : undefined}
    >
      <DraftGrid value={drafts} onChange={onChange}>
        <AddPhotoTile onPress={() => setIsSheetOpen(true)} />
      </DraftGrid>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        photoCount={existingCount + drafts.length}
        onAdd={(newDrafts) => onChange([...drafts, ...newDrafts])}
      />
    </Field>
  );
}
