import { styled, View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import Camera from 'lucide-react-native/icons/camera';
import { Children, isValidElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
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
  return (
    <XStack flexWrap="wrap" margin={-space.xs}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <YStack key={tile.key} width={`${Math.floor(10_000 / columnCount) / 100}%`} padding="xs">
            {tile}
          </YStack>
        ))}
    </XStack>
  );
}

export interface AddPhotoTileProps {
  onPress: () => void;
  disabled?: boolean;
}

export function AddPhotoTile(props: AddPhotoTileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable {...TILE_LAYOUT} {...props} aria-label={t('photos.add')} backgroundColor="blueTint">
      <Icon icon={Camera} color="blue" size={22} />
    </Touchable>
  );
}
