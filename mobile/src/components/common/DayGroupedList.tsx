import { FlashList } from '@shopify/flash-list';
import { XStack, YStack } from '@tamagui/stacks';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { RowGroupItem } from '@/components/ui/Card';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { useContentPadding } from '@/components/ui/Screen';
import { closeOpenRow } from '@/components/ui/SwipeableRow';
import { Text } from '@/components/ui/Text';
import { useClinicTime } from '@/hooks/useClinicTime';
import { type Instant, toClinicDate } from '@/utils/clinicTime';
import { type DayGroup, groupByDay } from '@/utils/dayGroups';

import { PagedListFooter } from './PagedListFooter';
import { QueryFallback } from './QueryFallback';

// A reader near the top sees new rows arrive. Further down, the list does not move.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 80 };

type Cell<Item> =
  | { type: 'heading'; key: string; day: DayGroup<Item> }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function buildDayCells<Item extends { id: string | number }>(day: DayGroup<Item>): Cell<Item>[] {
  const itemCells = day.items.map((item, index): Cell<Item> => ({
    type: 'item',
    key: String(item.id),
    item,
    isFirst: index === 0,
    isLast: index === day.items.length - 1,
  }));
  return [{ type: 'heading', key: day.date, day }, ...itemCells];
}

export interface DayGroupedListProps<Item> {
  items: Item[];
  /** Loads further items as the reader nears the end. */
  query: UseInfiniteQueryResult;
  getInstant: (item: Item) => Instant;
  renderItem: (item: Item) => ReactNode;
  /** Content at the end of a day's heading. */
  renderDaySummary?: (day: DayGroup<Item>) => ReactNode;
  /** Shown when query has loaded and there are no items. */
  emptyState: ReactNode;
  /** Shown when query has not loaded and there are no items. Defaults to QueryFallback. */
  fallback?: ReactNode;
}

/** An endless list with a heading and a card for each clinic day. */
export function DayGroupedList<Item extends { id: string | number }>({
  items,
  query,
  getInstant,
  renderItem,
  renderDaySummary,
  emptyState,
  fallback = <QueryFallback query={query} />,
}: DayGroupedListProps<Item>): ReactNode {
  const { timeZone, formatDayHeading } = useClinicTime();
  const days = groupByDay(items, (item) => toClinicDate(getInstant(item), timeZone));

  function renderCell({ item: cell }: { item: Cell<Item> }): ReactElement {
    if (cell.type === 'item') {
      return (
        <RowGroupItem isFirst={cell.isFirst} isLast={cell.isLast}>
          {renderItem(cell.item)}
        </RowGroupItem>
      );
    }
    return (
      <XStack
        flexWrap="wrap"
        alignItems="baseline"
        justifyContent="space-between"
        columnGap="md"
        paddingHorizontal="xs"
        paddingTop="lg"
        paddingBottom="sm"
      >
        <Text role="heading" weight="semibold">
          {formatDayHeading(cell.day.date)}
        </Text>
        {renderDaySummary?.(cell.day)}
      </XStack>
    );
  }

  async function loadNextPage(): Promise<void> {
    if (query.isRefetching) {
      // fetchNextPage would cancel the running refetch and leave the earlier pages stale.
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={days.flatMap(buildDayCells)}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={renderCell}
      ListEmptyComponent={<YStack paddingTop="md">{query.data ? emptyState : fallback}</YStack>}
      ListFooterComponent={items.length > 0 ? <PagedListFooter query={query} /> : null}
      onEndReached={query.hasNextPage ? loadNextPage : undefined}
      onEndReachedThreshold={1.5}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onScrollBeginDrag={closeOpenRow}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
    />
  );
}
