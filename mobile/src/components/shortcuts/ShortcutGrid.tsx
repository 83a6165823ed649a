import { XStack, YStack } from '@tamagui/stacks';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import type { ShortcutRead } from '@/api/generated/api.schemas';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/theme/metrics';
import { splitIntoChunks } from '@/utils/arrays';

import { ShortcutTile } from './ShortcutTile';

const COLUMN_COUNT = 3;
const MIN_TILE_WIDTH = 100;

export interface ShortcutGridProps {
  shortcuts: ShortcutRead[];
  rowCount?: number;
  /** The grid opens with this shortcut in view. */
  selectedId?: string | null;
  disabled?: boolean;
  onSelect: (shortcut: ShortcutRead) => void;
}

/** Pages of three columns. They scroll sideways, and the next page shows at the edge. */
export function ShortcutGrid({
  shortcuts,
  rowCount = 2,
  selectedId,
  disabled,
  onSelect,
}: ShortcutGridProps): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const { width, fontScale } = useWindowDimensions();
  const pageSize = rowCount * COLUMN_COUNT;
  const pages = splitIntoChunks(shortcuts, pageSize);
  const availableWidth = width - 2 * space.lg - (pages.length > 1 ? space.lg : 0);
  const tileWidth = Math.max(
    (availableWidth + space.sm) / COLUMN_COUNT - space.sm,
    MIN_TILE_WIDTH * fontScale,
  );
  const columnWidth = tileWidth + space.sm;

  function scrollToSelection(): void {
    const index = shortcuts.findIndex(({ id }) => id === selectedId);
    const columnIndex = Math.floor(index / pageSize) * COLUMN_COUNT + (index % COLUMN_COUNT);
    if (space.lg + (columnIndex + 1) * columnWidth > width) {
      scrollView.current?.scrollTo({ x: (columnIndex - 1) * columnWidth, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      decelerationRate="fast"
      snapToInterval={columnWidth}
      onContentSizeChange={scrollToSelection}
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
                  aria-selected={shortcut.id === selectedId}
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
