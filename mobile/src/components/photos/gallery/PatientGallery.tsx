import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useGallery } from '@/hooks/useGallery';
import { useMe } from '@/hooks/useMe';
import type { Photo } from '@/sync/photoOverlay';
import { space } from '@/theme/metrics';

import { openComparison } from '../navigation';
import { PatientPhotoSheet } from '../PatientPhotoSheet';
import { PhotoListBanner } from '../PhotoNotices';
import { PhotoTile } from '../PhotoTile';
import { GalleryFallback } from './GalleryFallback';
import { GalleryList } from './GalleryList';
import { SelectableTile } from './SelectableTile';
import { usePhotoSelection } from './usePhotoSelection';

export interface PatientGalleryProps {
  patientId: string;
}

export function PatientGallery({ patientId }: PatientGalleryProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { photos, query, patientName, ownCount } = useGallery(patientId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { selectedIds, startSelection, cancelSelection, togglePhoto } = usePhotoSelection();
  const addAction = {
    label: t('photos.add'),
    disabled: useMe().isReadOnly,
    onPress: () => setIsSheetOpen(true),
  };

  function renderTile(photo: Photo): ReactElement {
    if (!selectedIds) {
      return <PhotoTile key={photo.id} photo={photo} scope={{ patient_id: patientId }} />;
    }
    return (
      <SelectableTile
        key={photo.id}
        photo={photo}
        isSelected={selectedIds.includes(photo.id)}
        onPress={() => togglePhoto(photo.id)}
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title={
          <YStack alignItems="center">
            <Text role="heading" variant="section">
              {t(selectedIds ? 'photos.compare.chooseTwo' : 'photos.title')}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {selectedIds
                ? t('photos.compare.selectedCount', { selectedCount: selectedIds.length })
                : patientName}
            </Text>
          </YStack>
        }
      />
      <GalleryList
        photos={photos}
        renderTile={renderTile}
        header={
          <YStack gap="sm" paddingBottom="xs">
            <SyncBanner />
            <ReadOnlyBanner />
            {photos.length === 0 ? (
              <GalleryFallback query={query} addAction={addAction} />
            ) : (
              <PhotoListBanner query={query} />
            )}
          </YStack>
        }
        onRefresh={query.refetch}
      />
      {photos.length > 0 && (
        <XStack
          gap="sm"
          paddingHorizontal="lg"
          paddingTop="md"
          paddingBottom={Math.max(insets.bottom, space.md)}
          borderTopWidth={1}
          borderColor="border"
          backgroundColor="card"
        >
          {selectedIds ? (
            <>
              <Button
                flex={1}
                variant="secondary"
                label={t('common.cancel')}
                onPress={cancelSelection}
              />
              <Button
                flex={1}
                label={t('photos.compare.action')}
                disabled={selectedIds.length < 2}
                onPress={() => openComparison(patientId, selectedIds)}
              />
            </>
          ) : (
            <>
              <Button
                flex={1}
                variant="secondary"
                label={t('photos.compare.action')}
                disabled={photos.length < 2}
                onPress={startSelection}
              />
              <Button flex={1} {...addAction} />
            </>
          )}
        </XStack>
      )}
      <PatientPhotoSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        patientId={patientId}
        photoCount={ownCount}
      />
    </Screen>
  );
}
