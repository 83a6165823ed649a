import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionRequiredBanner } from '@/components/common/AdminWriteBanner';
import { QueryFallback } from '@/components/common/QueryFallback';
import { PermissionNotice } from '@/components/notifications/PermissionNotice';
import { PreferenceSwitches } from '@/components/notifications/PreferenceSwitches';
import { StackHeader } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useNotificationPreferences } from '@/hooks/useNotifications';

export default function NotificationPreferencesScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, changePreference } = useNotificationPreferences();
  return (
    <Screen>
      <StackHeader title={t('notifications.preferences.title')} />
      <ScreenScrollView onRefresh={query.refetch}>
        <ConnectionRequiredBanner />
        <PermissionNotice areRemindersEnabled={query.data?.reminders ?? false} />
        {query.data ? (
          <PreferenceSwitches preferences={query.data} onChange={changePreference} />
        ) : (
          <QueryFallback query={query} skeleton={<SkeletonRows rowCount={4} />} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
