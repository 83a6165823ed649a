import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OutstandingSection } from '@/components/charges/OutstandingSection';
import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { ExportButton } from '@/components/reports/ExportButton';
import { PeriodControls } from '@/components/reports/PeriodControls';
import { ReportBody } from '@/components/reports/ReportBody';
import { usePeriodSelection } from '@/components/reports/usePeriodSelection';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMe } from '@/hooks/useMe';
import { useFormat } from '@/i18n/useFormat';
import { invalidateAllQueries } from '@/sync/invalidation';

export default function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { today } = useClinicTime();
  const { isAdmin } = useMe();
  const selection = usePeriodSelection();
  const adminActions = (
    <>
      {!selection.isCurrent && (
        <IconButton
          icon={CalendarCheck}
          label={t('reports.currentPeriod')}
          onPress={selection.returnToToday}
        />
      )}
      <ExportButton selection={selection} />
    </>
  );
  const assistantOverline = `${t('common.today')} · ${formatDate(today, 'weekdayDayMonth')}`;
  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.reports')}
        overline={isAdmin ? undefined : assistantOverline}
        actions={isAdmin && adminActions}
      />
      {isAdmin && <PeriodControls selection={selection} />}
      <ScreenScrollView onRefresh={invalidateAllQueries}>
        <SyncBanner />
        <ReadOnlyBanner />
        <ReportBody selection={selection} />
        {isAdmin && <OutstandingSection />}
      </ScreenScrollView>
    </Screen>
  );
}
