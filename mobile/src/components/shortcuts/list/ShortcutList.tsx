import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { ShortcutRead } from '@/api/generated/api.schemas';
import { useContentPadding } from '@/components/ui/Screen';
import { useShortcutOrder } from '@/hooks/useShortcutWrites';
import { space } from '@/theme/metrics';
import { MAX_FONT_SCALE } from '@/theme/typography';
import { moveItem } from '@/utils/ordering';

import { DraggableRow } from './DraggableRow';
import { DragHandle } from './DragHandle';
import { ShortcutRow } from './ShortcutRow';
import { useDragSort } from './useDragSort';

// A label and a caption, at the default text size.
const TEXT_HEIGHT = 40;

export interface ShortcutListProps {
  shortcuts: ShortcutRead[];
  canReorder: boolean;
}

export function ShortcutList({ shortcuts, canReorder }: ShortcutListProps): ReactNode {
  const { t } = useTranslation();
  const { orderedShortcuts, saveOrder } = useShortcutOrder(shortcuts);
  const ids = useMemo(() => orderedShortcuts.map(({ id }) => id), [orderedShortcuts]);
  const contentPadding = useContentPadding();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const rowHeight = Math.ceil(TEXT_HEIGHT * fontScale) + 2 * space.md + space.sm;
  const { scrollViewRef, handleLayout, ...dragSort } = useDragSort({
    ids,
    rowHeight,
    paddingBottom: contentPadding.paddingBottom,
    onReorder: saveOrder,
  });

  function moveShortcut(fromIndex: number, toIndex: number): void {
    if (toIndex >= 0 && toIndex < ids.length) {
      saveOrder(moveItem(ids, fromIndex, toIndex));
      AccessibilityInfo.announceForAccessibility(
        t('shortcuts.reorder.position', { position: toIndex + 1, total: ids.length }),
      );
    }
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      onLayout={handleLayout}
      contentContainerStyle={contentPadding}
    >
      <View style={{ height: ids.length * rowHeight }}>
        {orderedShortcuts.map((shortcut, index) => (
          <DraggableRow key={shortcut.id} id={shortcut.id} index={index} dragSort={dragSort}>
            <ShortcutRow shortcut={shortcut} />
            {canReorder && (
              <DragHandle
                id={shortcut.id}
                label={t('shortcuts.reorder.handle', { label: shortcut.label })}
                dragSort={dragSort}
                onMove={(offset) => moveShortcut(index, index + offset)}
              />
            )}
          </DraggableRow>
        ))}
      </View>
    </Animated.ScrollView>
  );
}
