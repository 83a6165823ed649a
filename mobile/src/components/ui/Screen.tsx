import { YStack } from '@tamagui/stacks';
import { useScrollToTop } from 'expo-router';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE, space } from '@/theme/metrics';

import { PullToRefresh } from './PullToRefresh';

export interface ScreenProps {
  children: ReactNode;
}

/** The root of every screen: the background, clear of the status bar. */
export function Screen({ children }: ScreenProps): ReactNode {
  return (
    <YStack flex={1} paddingTop={useSafeAreaInsets().top} backgroundColor="background">
      {children}
    </YStack>
  );
}

/** The content padding of a scroll view or a list that reaches the screen's bottom edge. */
export function useContentPadding(hasFloatingButton = false): {
  paddingHorizontal: number;
  paddingBottom: number;
} {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: space.lg,
    paddingBottom: hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : bottom + space.lg,
  };
}

export interface ScreenScrollViewProps extends ScreenProps, Pick<ScrollViewProps, 'onScroll'> {
  onRefresh?: () => Promise<unknown>;
  hasFloatingButton?: boolean;
}

export function ScreenScrollView({
  onRefresh,
  onScroll,
  hasFloatingButton,
  children,
}: ScreenScrollViewProps): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollView);
  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      scrollEventThrottle={50}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{ gap: space.md, ...useContentPadding(hasFloatingButton) }}
    >
      {children}
    </ScrollView>
  );
}
