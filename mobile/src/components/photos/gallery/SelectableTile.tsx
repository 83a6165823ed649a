import { YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Circle } from '@/components/ui/IconCircle';
import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/sync/photoOverlay';
import { space } from '@/theme/metrics';

import { usePhotoLabel } from '../PhotoTile';
import { Thumbnail } from '../Thumbnail';
import { TILE_LAYOUT } from '../Tile';

export interface SelectableTileProps {
  photo: Photo;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableTile({ photo, isSelected, onPress }: SelectableTileProps): ReactNode {
  return (
    <Touchable
      {...TILE_LAYOUT}
      role="checkbox"
      aria-label={usePhotoLabel(photo)}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Thumbnail photo={photo} />
      {isSelected && (
        <YStack
          position="absolute"
          inset={0}
          borderWidth={3}
          borderColor="primary"
          borderRadius={TILE_LAYOUT.borderRadius}
        />
      )}
      <Circle
        position="absolute"
        top={space.sm}
        right={space.sm}
        width={26}
        height={26}
        borderWidth={2}
        borderColor="onMedia"
        backgroundColor={isSelected ? 'primary' : 'scrim'}
      >
        {isSelected && <Icon icon={Check} color="onPrimary" size={15} />}
      </Circle>
    </Touchable>
  );
}
