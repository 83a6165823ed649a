import type { PropsWithChildren } from 'react';

/**
 * Replaces ReanimatedSwipeable, which calls SharedValue.addListener. The Reanimated mock that
 * expo-router/testing-library installs lacks that method. The end-to-end tests cover swiping.
 */
export default function FakeSwipeable({ children }: PropsWithChildren) {
  return children;
}
