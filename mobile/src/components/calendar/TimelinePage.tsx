import { XStack, YStack } from '@tamagui/stacks';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/common/QueryFallback';
import { Banner } from '@/components/ui/Banner';
import { Card, Divider } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Schedule } from '@/hooks/useAppointments';
import { useMe } from '@/hooks/useMe';
import { layOutDay } from '@/utils/calendarLayout';
import type { ClinicDate } from '@/utils/clinicTime';

import { Timeline } from './Timeline';
import { useTimelineMetrics } from './timelineMetrics';

const SKELETON_BLOCK_HEIGHTS = [42, 86, 42, 170];

function TimelineSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="progressbar" aria-label={t('common.loading')} gap="xl">
      {SKELETON_BLOCK_HEIGHTS.map((height, index) => (
        <XStack key={index} gap="md">
          <Skeleton width={28} height={10} />
          <Skeleton flex={1} height={height} borderRadius={10} />
        </XStack>
      ))}
    </Card>
  );
}

export interface TimelinePageProps {
  dates: ClinicDate[];
  schedule: Schedule;
  /** False for the pages that a swipe would reveal. */
  isCurrent: boolean;
}

/** The timeline of a day or a week, with its loading, error, offline and empty states. */
export function TimelinePage({ dates, schedule, isCurrent }: TimelinePageProps): ReactNode {
  const { t } = useTranslation();
  const { clinic, isReadOnly } = useMe();
  const metrics = useTimelineMetrics(dates.length);
  const unloadedQuery = schedule.findUnloadedQuery(dates);
  const days = dates.map((date) => ({
    date,
    blocks: layOutDay(schedule.getAppointments(date), date, clinic.time_zone),
  }));
  const isEmpty = days.every(({ blocks }) => blocks.length === 0);

  if (unloadedQuery && isEmpty) {
    return (
      <ScreenScrollView hasFloatingButton>
        <QueryFallback query={unloadedQuery} skeleton={<TimelineSkeleton />} />
      </ScreenScrollView>
    );
  }
  return (
    <YStack flex={1} gap="sm" marginHorizontal={metrics.margin}>
      {unloadedQuery && (
        <Banner icon={CloudOff} tone="amber" title={t('appointments.calendar.incomplete')} />
      )}
      <YStack
        flex={1}
        overflow="hidden"
        borderTopLeftRadius="card"
        borderTopRightRadius="card"
        backgroundColor="card"
      >
        {isEmpty && (
          <>
            <Row
              leading={<IconCircle icon={CalendarDays} tone="blue" />}
              title={t('appointments.calendar.empty')}
              subtitle={isReadOnly ? undefined : t('appointments.calendar.emptyHint')}
              subtitleLineCount={0}
            />
            <Divider />
          </>
        )}
        <Timeline days={days} metrics={metrics} hasSlots={isCurrent && !isReadOnly} />
      </YStack>
    </YStack>
  );
}
