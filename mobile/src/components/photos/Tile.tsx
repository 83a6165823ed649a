import { styled, View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import Camera from 'lucide-react-native/icons/camera';
import { Children, isValidElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { space } from '@/theme/metrics';

export const TILE_LAYOUT = {
  aspectRatio: 1,
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
  borderRadius: 'control',
  backgroundColor: 'surfaceVariant',
} as const;

/** A square cell. An empty one is the skeleton of a photo. */
export const Tile = styled(View, TILE_LAYOUT);

export interface TileGridProps {
  columnCount?: number;
  children: ReactNode;
}

export function TileGrid({ columnCount = 4, children }: TileGridProps): ReactNode {
  // Just under 100% in total, so that a rounding error never wraps the last column.
  const widthPercent = 99.99 / columnCount;
  return (
    <XStack flexWrap="wrap" margin={-space.xs}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <YStack key={tile.key} width={`${widthPercent}%`} padding="xs">
            {tile}
          </YStack>
        ))}
    </XStack>
  );
}

export type AddPhotoTileProps = Pick<TouchableProps, 'onPress' | 'disabled'>;

export function AddPhotoTile(props: AddPhotoTileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable {...TILE_LAYOUT} {...props} aria-label={t('photos.add')} backgroundColor="blueTint">
      <Icon icon={Camera} color="blue" size={22} />
    </Touchable>
  );
}

export const STRIP_TILE_SIZE = 52;

export interface StripTileProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  label: string;
  isSelected: boolean;
  children: ReactNode;
}

/** A small tile in the row under the viewfinder or the viewer. */
export function StripTile({ label, isSelected, children, ...props }: StripTileProps): ReactNode {
  return (
    <Touchable
      {...props}
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      width={STRIP_TILE_SIZE}
      height={STRIP_TILE_SIZE}
      padding={2}
      borderWidth={2}
      borderRadius={12}
      borderColor={isSelected ? 'onMedia' : 'transparent'}
    >
      <Tile borderRadius={8}>{children}</Tile>
    </Touchable>
  );
}
