import { type ReactNode, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '@/theme/usePalette';

// Offline, a refetch waits for the connection. The spinner must not.
const MAX_SPINNER_MS = 4_000;

export interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** The `refreshControl` of a scroll view or a list. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactNode {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await Promise.race([
      onRefresh(),
      new Promise((resolve) => setTimeout(resolve, MAX_SPINNER_MS)),
    ]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.textSecondary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.card}
    />
  );
}
