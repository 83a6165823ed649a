import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

export type SearchListProps<Item> = Partial<FlashListProps<Item>> & {
  ref: RefObject<FlashListRef<Item> | null>;
};

/** The props of a FlashList under a search field. It scrolls to the top when filterKey changes. */
export function useSearchListProps<Item>(filterKey: string): SearchListProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    ref.current?.scrollToTop();
  }, [filterKey]);
  return {
    ref,
    keyboardShouldPersistTaps: 'handled',
    // By default the first visible row stays in place, which would hide new matches above it.
    maintainVisibleContentPosition: { disabled: true },
    onScrollBeginDrag: Keyboard.dismiss,
  };
}
