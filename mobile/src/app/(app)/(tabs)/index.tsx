import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { PasskeyOffer } from '@/components/security/PasskeyOffer';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { LatestTransactions } from '@/components/today/LatestTransactions';
import { SetupChecklist } from '@/components/today/SetupChecklist';
import { TodayShortcuts } from '@/components/today/TodayShortcuts';
import { TodayTotals } from '@/components/today/TodayTotals';
import { TrialBanner } from '@/components/today/TrialBanner';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMe } from '@/hooks/useMe';
import { useFormat } from '@/i18n/useFormat';
import { invalidateAllQueries } from '@/sync/invalidation';

export default function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { today } = useClinicTime();
  const { clinic, isAdmin, isReadOnly } = useMe();
  return (
    <Screen>
      <TabHeader
        title={t('common.today')}
        overline={`${formatDate(today, 'weekdayDayMonth')} · ${clinic.name}`}
        actions={
          <>
            <IconButton
              icon={History}
              label={t('today.activityLog')}
              onPress={() => router.navigate('/activity')}
            />
            <NotificationBell />
          </>
        }
      />
      <ScreenScrollView hasFloatingButton onRefresh={invalidateAllQueries}>
        <SyncBanner />
        <ReadOnlyBanner />
        <TrialBanner />
        <TodayTotals />
        <TodayShortcuts />
        <NotificationPrompt />
        <LatestTransactions />
        {isAdmin && !isReadOnly && <SetupChecklist />}
        <PasskeyOffer />
      </ScreenScrollView>
      <FloatingButton
        icon={Plus}
        label={t('entry.title')}
        disabled={isReadOnly}
        onPress={() => router.navigate('/transactions/new')}
      />
    </Screen>
  );
}
