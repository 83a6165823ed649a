import { FlashList } from '@shopify/flash-list';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Text } from '@/components/ui/Text';
import { useClinicTime } from '@/hooks/useClinicTime';
import type { Photo } from '@/sync/photoOverlay';
import { space } from '@/theme/metrics';

import { TileGrid } from '../Tile';
import { buildGalleryRows, GALLERY_COLUMN_COUNT, type GalleryRow } from './galleryRows';

export interface GalleryListProps {
  photos: Photo[];
  renderTile: (photo: Photo) => ReactElement;
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** A grid of photos under a heading for each day. */
export function GalleryList({
  photos,
  renderTile,
  header,
  onRefresh,
}: GalleryListProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone, formatDayHeading } = useClinicTime();

  function renderRow({ item: row }: { item: GalleryRow }): ReactElement {
    if (row.type === 'photos') {
      return (
        <YStack paddingBottom="sm">
          <TileGrid columnCount={GALLERY_COLUMN_COUNT}>{row.photos.map(renderTile)}</TileGrid>
        </YStack>
      );
    }
    return (
      <XStack alignItems="center" gap="sm" paddingHorizontal="xs" paddingVertical="sm">
        <Text role="heading" weight="semibold" flex={1}>
          {formatDayHeading(row.date)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('common.photoCount', { count: row.photoCount })}
        </Text>
      </XStack>
    );
  }

  return (
    <FlashList
      data={buildGalleryRows(photos, timeZone)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      // New photos are inserted at the top, where they must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}
    />
  );
}
