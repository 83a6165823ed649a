import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useGallery } from '@/hooks/useGallery';
import { useMe } from '@/hooks/useMe';

import { openGallery } from './navigation';
import { PatientPhotoSheet } from './PatientPhotoSheet';
import { FailedUploadsBanner, PhotoListBanner } from './PhotoNotices';
import { PhotoTile } from './PhotoTile';
import { AddPhotoTile, Tile, TileGrid } from './Tile';

const PREVIEW_COUNT = 3;

export interface PatientPhotosSectionProps {
  patientId: string;
}

/** The preview of the gallery on a patient's card. */
export function PatientPhotosSection({ patientId }: PatientPhotosSectionProps): ReactNode {
  const { t } = useTranslation();
  const { photos, query, unloadedCount, ownCount } = useGallery(patientId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addAction = { disabled: useMe().isReadOnly, onPress: () => setIsSheetOpen(true) };
  const galleryAction = {
    label: t('photos.seeAll', { count: photos.length }),
    onPress: () => openGallery(patientId),
  };

  // Photos just added on this phone come first, even if they were taken long ago.
  const previewPhotos = [
    ...photos.filter((photo) => photo.upload),
    ...photos.filter((photo) => !photo.upload),
  ].slice(0, PREVIEW_COUNT);
  const skeletonCount = query.isLoading
    ? Math.min(unloadedCount, PREVIEW_COUNT - previewPhotos.length)
    : 0;

  return (
    <Section title={t('photos.title')} action={photos.length > 0 ? galleryAction : undefined}>
      {photos.length + skeletonCount > 0 ? (
        <TileGrid>
          {previewPhotos.map((photo) => (
            <PhotoTile key={photo.id} photo={photo} scope={{ patient_id: patientId }} />
          ))}
          {Array.from({ length: skeletonCount }, (_, index) => (
            <Tile key={index} />
          ))}
          <AddPhotoTile {...addAction} />
        </TileGrid>
      ) : (
        <RowGroup>
          <Row
            {...addAction}
            aria-label={t('photos.add')}
            title={t('photos.add')}
            subtitle={t('photos.privateHint')}
            subtitleLineCount={0}
            leading={<IconCircle icon={Camera} tone="blue" />}
          />
        </RowGroup>
      )}
      {(unloadedCount > 0 || query.isError) && <PhotoListBanner query={query} />}
      <FailedUploadsBanner photos={photos} />
      <PatientPhotoSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        patientId={patientId}
        photoCount={ownCount}
      />
    </Section>
  );
}
