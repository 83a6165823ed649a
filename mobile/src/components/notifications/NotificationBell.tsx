import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useHasUnreadNotifications } from '@/hooks/useNotifications';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const hasUnread = useHasUnreadNotifications();
  return (
    <IconButton
      icon={Bell}
      label={t(hasUnread ? 'notifications.bellWithUnread' : 'notifications.title')}
      hasIndicator={hasUnread}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
