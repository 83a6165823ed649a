import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesCombined from 'lucide-react-native/icons/chart-no-axes-combined';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export const TABS = [
  { name: 'index', href: '/', icon: LayoutGrid },
  { name: 'patients', href: '/patients', icon: UsersRound },
  { name: 'calendar', href: '/calendar', icon: CalendarDays },
  { name: 'reports', href: '/reports', icon: ChartNoAxesCombined },
  { name: 'more', href: '/more', icon: Ellipsis },
] as const;

export type TabBarProps = Pick<BottomTabBarProps, 'state' | 'emitter' | 'insets'>;

export function TabBar({ state, emitter, insets }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const selectedRoute = state.routes[state.index];

  /** useScrollToTop listens for this event. */
  function emitTabPress(): void {
    emitter.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true });
  }

  return (
    <XStack
      role="tablist"
      paddingBottom={insets.bottom}
      paddingHorizontal="xs"
      borderTopWidth={1}
      borderColor="border"
      backgroundColor="card"
    >
      {TABS.map(({ name, href, icon }) => {
        const isSelected = selectedRoute.name === name;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={isSelected ? emitTabPress : () => router.navigate(href)}
            flex={1}
            minHeight="tabBar"
            alignItems="center"
            justifyContent="center"
            gap={3}
          >
            <Icon icon={icon} color={color} size={24} />
            <Text
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </XStack>
  );
}
