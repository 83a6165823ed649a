import { YStack } from '@tamagui/stacks';
import List from 'lucide-react-native/icons/list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Entity } from '@/api/generated/api.schemas';
import { ActivityRow } from '@/components/activity/ActivityRow';
import { ENTITY_APPEARANCES } from '@/components/activity/eventRecords';
import { DayGroupedList } from '@/components/common/DayGroupedList';
import { MemberFilterChip } from '@/components/common/MemberFilterChip';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionFilterChip } from '@/components/ui/FilterChip';
import { StackHeader } from '@/components/ui/Header';
import { IconCircle } from '@/components/ui/IconCircle';
import { Screen } from '@/components/ui/Screen';
import { type ActivityFilters, useActivityEvents } from '@/hooks/useActivityEvents';
import { useMe } from '@/hooks/useMe';

const ADMIN_ONLY_ENTITIES: Entity[] = ['recurring_rule', 'export'];

export default function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useMe();
  const [filters, setFilters] = useState<ActivityFilters>({});
  const { events, query } = useActivityEvents(filters);
  const entityOptions = Object.values(Entity)
    .filter((entity) => isAdmin || !ADMIN_ONLY_ENTITIES.includes(entity))
    .map((entity) => ({
      value: entity,
      label: t(`activity.entities.${entity}`),
      leading: <IconCircle {...ENTITY_APPEARANCES[entity]} size={32} />,
    }));

  return (
    <Screen>
      <StackHeader title={t('activity.title')} />
      <YStack gap="sm" paddingHorizontal="lg">
        <SyncBanner />
        <ChipRow>
          <MemberFilterChip
            memberId={filters.actor_id}
            automatic={filters.automatic}
            onChange={(id, automatic) => setFilters({ ...filters, actor_id: id, automatic })}
          />
          <OptionFilterChip
            title={t('activity.entity')}
            anyLabel={t('activity.anyEntity')}
            anyLeading={<IconCircle icon={List} tone="slate" size={32} />}
            options={entityOptions}
            value={filters.entity}
            onChange={(entity) => setFilters({ ...filters, entity })}
          />
        </ChipRow>
      </YStack>
      {/* The key starts each result at the top. */}
      <DayGroupedList
        key={JSON.stringify(filters)}
        items={events}
        query={query}
        getInstant={(event) => event.at}
        renderItem={(event) => <ActivityRow event={event} />}
        // The unfiltered log is never empty: it starts with the clinic's registration.
        emptyState={
          <EmptyState
            subject="list"
            icon={SearchX}
            tone="slate"
            title={t('activity.noResults.title')}
            message={t('activity.noResults.message')}
            action={{
              label: t('activity.showAll'),
              variant: 'secondary',
              onPress: () => setFilters({}),
            }}
          />
        }
      />
    </Screen>
  );
}
