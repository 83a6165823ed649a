import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar, TABS } from '@/components/common/TabBar';

// While hidden, these tabs run no effects, so a save neither refetches nor re-renders them.
const PAUSED_WHEN_HIDDEN = ['patients', 'reports'];

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} activityEnabled={PAUSED_WHEN_HIDDEN.includes(name)} />
      ))}
    </Tabs>
  );
}
