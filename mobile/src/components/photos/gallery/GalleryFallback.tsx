import { YStack } from '@tamagui/stacks';
import type { UseQueryResult } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/common/QueryFallback';
import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';

import { Tile, TileGrid } from '../Tile';
import { GALLERY_COLUMN_COUNT } from './galleryRows';

const SKELETON_TILE_COUNT = 3 * GALLERY_COLUMN_COUNT;

export interface GalleryFallbackProps {
  query: UseQueryResult;
  addAction: ButtonProps;
}

/** What a gallery without photos shows: empty, offline, failed or loading. */
export function GalleryFallback({ query, addAction }: GalleryFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (query.data) {
    return (
      <EmptyState
        subject="photo"
        icon={Camera}
        tone="teal"
        title={t('photos.gallery.emptyTitle')}
        message={t('photos.gallery.emptyMessage')}
        action={addAction}
      />
    );
  }
  const skeleton = (
    <YStack role="progressbar" aria-label={t('common.loading')} gap="md" paddingTop="md">
      <Skeleton width="45%" />
      <TileGrid columnCount={GALLERY_COLUMN_COUNT}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <Tile key={index} />
        ))}
      </TileGrid>
    </YStack>
  );
  return <QueryFallback query={query} skeleton={skeleton} />;
}
