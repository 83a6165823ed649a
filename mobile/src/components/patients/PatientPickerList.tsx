import { FlashList } from '@shopify/flash-list';
import { YStack } from '@tamagui/stacks';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useSearchListProps } from '@/components/ui/useSearchListProps';
import { useMe } from '@/hooks/useMe';
import { usePatientList } from '@/hooks/usePatientList';
import type { Patient } from '@/hooks/usePatients';
import { space } from '@/theme/metrics';

import { PatientListFooter } from './PatientListFooter';
import { PatientListPlaceholder } from './PatientListPlaceholder';
import { PatientRow } from './PatientRow';

export interface PatientPickerListProps {
  searchQuery: string;
  onSelect: (patient: Patient) => void;
  onAdd: () => void;
}

export function PatientPickerList({
  searchQuery,
  onSelect,
  onAdd,
}: PatientPickerListProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();
  const list = usePatientList({ searchQuery, order: 'recent' });
  const listProps = useSearchListProps<Patient>(searchQuery);
  const isSearch = searchQuery !== '';
  const hasPatients = list.patients.length > 0;
  // Existing patients who match the search are offered before a new one.
  const isAddRowLast = isSearch && hasPatients;
  const addRow = (
    <Row
      title={t('patients.addAsNew')}
      titleColor="primary"
      subtitle={isSearch ? searchQuery : undefined}
      leading={<IconCircle icon={UserRoundPlus} tone="blue" />}
      disabled={isReadOnly}
      onPress={onAdd}
    />
  );
  return (
    <YStack flex={1} marginHorizontal={-space.lg}>
      <FlashList
        {...listProps}
        data={list.patients}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PatientRow patient={item} onSelect={onSelect} />}
        onEndReached={list.loadNextPage}
        ListHeaderComponent={
          <>
            {!isAddRowLast && addRow}
            {!isSearch && hasPatients && (
              <YStack paddingHorizontal="lg" paddingTop="sm" paddingBottom="xs">
                <Text role="heading" variant="caption" weight="medium" color="textSecondary">
                  {t('patients.picker.recent')}
                </Text>
              </YStack>
            )}
          </>
        }
        ListEmptyComponent={<PatientListPlaceholder list={list} isSearch={isSearch} />}
        ListFooterComponent={
          <>
            {isAddRowLast && addRow}
            <PatientListFooter list={list} />
          </>
        }
      />
    </YStack>
  );
}
