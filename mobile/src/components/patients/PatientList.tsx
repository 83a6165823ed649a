import { FlashList } from '@shopify/flash-list';
import { YStack } from '@tamagui/stacks';
import { router, useScrollToTop } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { RowGroupItem } from '@/components/ui/Card';
import { escapeRouteParam } from '@/components/ui/navigation';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { useContentPadding } from '@/components/ui/Screen';
import { useSearchListProps } from '@/components/ui/useSearchListProps';
import { useMe } from '@/hooks/useMe';
import { type PatientListFilters, usePatientList } from '@/hooks/usePatientList';
import type { Patient } from '@/hooks/usePatients';
import { invalidateAllQueries } from '@/sync/invalidation';

import { openPatientCard } from './navigation';
import { PatientListFooter } from './PatientListFooter';
import { PatientListPlaceholder } from './PatientListPlaceholder';
import { PatientRow } from './PatientRow';

export type PatientListProps = Pick<PatientListFilters, 'searchQuery' | 'debtorIds'>;

// Memoized so that a keystroke renders the search field first, and the list with the deferred query.
export const PatientList = memo(function PatientList({
  searchQuery,
  debtorIds,
}: PatientListProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();
  const list = usePatientList({ searchQuery, order: 'name', debtorIds });
  const listProps = useSearchListProps<Patient>(`${Boolean(debtorIds)} ${searchQuery}`);
  useScrollToTop(listProps.ref);
  const addAction = {
    label: t(searchQuery ? 'patients.addAsNew' : 'patients.add'),
    disabled: isReadOnly,
    onPress: () =>
      router.navigate({
        pathname: '/patients/new',
        params: { searchQuery: escapeRouteParam(searchQuery) },
      }),
  };
  const searchAllAction = {
    label: t('patients.searchAll'),
    onPress: () => router.setParams({ filter: 'all' }),
  };

  return (
    <FlashList
      {...listProps}
      data={list.patients}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === list.patients.length - 1}>
          <PatientRow patient={item} onSelect={openPatientCard} />
        </RowGroupItem>
      )}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={<PullToRefresh onRefresh={invalidateAllQueries} />}
      contentContainerStyle={useContentPadding(true)}
      ListHeaderComponent={
        // The empty last child puts a gap below the banners only when there is one.
        <YStack gap="md">
          <SyncBanner />
          <ReadOnlyBanner />
          <YStack />
        </YStack>
      }
      ListEmptyComponent={
        <PatientListPlaceholder
          list={list}
          isSearch={searchQuery !== '' || debtorIds !== undefined}
          action={debtorIds ? searchAllAction : addAction}
        />
      }
      ListFooterComponent={<PatientListFooter list={list} />}
    />
  );
});
