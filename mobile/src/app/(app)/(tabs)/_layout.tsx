import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar, TABS } from '@/components/common/TabBar';

// While hidden, these tabs run no effects, so a save neither refetches nor re-renders them.
// A tab with a FlashList must not be listed: it throws if its data shrinks while it is paused.
const PAUSED_WHEN_HIDDEN = ['reports'];

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} activityEnabled={PAUSED_WHEN_HIDDEN.includes(name)} />
      ))}
    </Tabs>
  );
}
