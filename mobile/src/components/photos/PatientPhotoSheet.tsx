import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { enqueuePhotos } from '@/sync/uploadQueue';

import { PhotoSourceSheet, type PhotoSourceSheetProps } from './PhotoSourceSheet';

export interface PatientPhotoSheetProps extends Pick<
  PhotoSourceSheetProps,
  'isOpen' | 'onClose' | 'photoCount'
> {
  patientId: string;
}

/** Adds photos to a saved patient. */
export function PatientPhotoSheet({ patientId, ...props }: PatientPhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PhotoSourceSheet
      {...props}
      limitMessage={t('photos.limit.patientMessage')}
      onAdd={(drafts) => enqueuePhotos({ type: 'patient', id: patientId }, drafts)}
    />
  );
}
