import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import type { ShortcutRead } from '@/api/generated/api.schemas';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/theme/metrics';
import { splitIntoChunks } from '@/utils/arrays';

import { ShortcutTile } from './ShortcutTile';

const COLUMN_COUNT = 3;
const PAGE_SIZE = 2 * COLUMN_COUNT;
const MIN_TILE_WIDTH = 100;

export interface ShortcutGridProps {
  shortcuts: ShortcutRead[];
  selectedId?: string | null;
  disabled?: boolean;
  onSelect: (shortcut: ShortcutRead) => void;
}

/** Two rows of three. More shortcuts scroll sideways, and the next page shows at the edge. */
export function ShortcutGrid({
  shortcuts,
  selectedId,
  disabled,
  onSelect,
}: ShortcutGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const pages = splitIntoChunks(shortcuts, PAGE_SIZE);
  const availableWidth = width - 2 * space.lg - (pages.length > 1 ? space.lg : 0);
  const tileWidth = Math.max(
    (availableWidth + space.sm) / COLUMN_COUNT - space.sm,
    MIN_TILE_WIDTH * fontScale,
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      decelerationRate="fast"
      snapToInterval={tileWidth + space.sm}
      style={{ flexGrow: 0, marginHorizontal: -space.lg }}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: space.lg }}
    >
      {pages.map((page) => (
        <YStack key={page[0].id} gap="sm">
          {splitIntoChunks(page, COLUMN_COUNT).map((row) => (
            <XStack key={row[0].id} gap="sm">
              {row.map((shortcut) => (
                <Touchable
                  key={shortcut.id}
                  width={tileWidth}
                  disabled={disabled}
                  onPress={() => onSelect(shortcut)}
                >
                  <ShortcutTile shortcut={shortcut} isSelected={shortcut.id === selectedId} />
                </Touchable>
              ))}
            </XStack>
          ))}
        </YStack>
      ))}
    </ScrollView>
  );
}
