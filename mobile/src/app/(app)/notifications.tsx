import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayGroupedList } from '@/components/common/DayGroupedList';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useNotificationList } from '@/hooks/useNotifications';

function openPreferences(): void {
  router.navigate('/notification-preferences');
}

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotificationList();
  return (
    <Screen>
      <StackHeader
        title={t('notifications.title')}
        actions={
          <IconButton
            icon={Settings}
            label={t('notifications.preferences.title')}
            onPress={openPreferences}
          />
        }
      />
      <YStack paddingHorizontal="lg">
        <SyncBanner />
      </YStack>
      <DayGroupedList
        query={query}
        items={query.data?.pages.flatMap((page) => page.items) ?? []}
        getInstant={(notification) => notification.created_at}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        emptyState={
          <EmptyState
            subject="list"
            icon={Bell}
            tone="amber"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={{ label: t('notifications.empty.action'), onPress: openPreferences }}
          />
        }
      />
    </Screen>
  );
}
