import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import type { Photo } from '@/sync/photoOverlay';

import { usePhotoLabel } from '../PhotoTile';
import { Thumbnail } from '../Thumbnail';
import { STRIP_TILE_SIZE, StripTile, type StripTileProps } from '../Tile';
import type { PhotoPagerProps } from './PhotoPager';

interface StripItemProps extends Pick<StripTileProps, 'isSelected' | 'onPress'> {
  photo: Photo;
}

function StripItem({ photo, ...props }: StripItemProps): ReactNode {
  return (
    <StripTile {...props} label={usePhotoLabel(photo)}>
      <Thumbnail photo={photo} />
    </StripTile>
  );
}

export type ThumbnailStripProps = Omit<PhotoPagerProps, 'viewport'>;

/** A row of all the viewer's photos, which keeps the current one in its center. */
export function ThumbnailStrip({ photos, index, onIndexChange }: ThumbnailStripProps): ReactNode {
  const list = useRef<FlatList<Photo>>(null);
  const padding = (useWindowDimensions().width - STRIP_TILE_SIZE) / 2;
  const offset = index * STRIP_TILE_SIZE;

  useEffect(() => {
    list.current?.scrollToOffset({ offset });
  }, [offset]);

  return (
    <FlatList
      ref={list}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={photos}
      extraData={index}
      getItemLayout={(_photos, itemIndex) => ({
        index: itemIndex,
        length: STRIP_TILE_SIZE,
        offset: padding + itemIndex * STRIP_TILE_SIZE,
      })}
      onContentSizeChange={() => list.current?.scrollToOffset({ offset, animated: false })}
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: padding }}
      renderItem={({ item, index: itemIndex }) => (
        <StripItem
          photo={item}
          isSelected={itemIndex === index}
          onPress={() => onIndexChange(itemIndex)}
        />
      )}
    />
  );
}
