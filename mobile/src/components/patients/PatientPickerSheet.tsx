import { FlashList } from '@shopify/flash-list';
import { YStack } from '@tamagui/stacks';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSearchListProps } from '@/components/ui/useSearchListProps';
import { useMe } from '@/hooks/useMe';
import { usePatientList } from '@/hooks/usePatientList';
import type { Patient } from '@/hooks/usePatients';
import { space } from '@/theme/metrics';

import { PatientListFooter } from './PatientListFooter';
import { PatientListPlaceholder } from './PatientListPlaceholder';
import { PatientRow } from './PatientRow';
import { QuickPatientForm, type SelectedPatient } from './QuickPatientForm';

interface PickerListProps {
  searchQuery: string;
  onSelect: (patient: SelectedPatient) => void;
  onAdd: () => void;
}

function PickerList({ searchQuery, onSelect, onAdd }: PickerListProps): ReactNode {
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

interface PickerContentProps extends Pick<PickerListProps, 'onSelect'> {
  isAdding: boolean;
  setIsAdding: (isAdding: boolean) => void;
}

/** Holds the search text inside the portal, which passes props on too late for a text input. */
function PickerContent({ isAdding, setIsAdding, onSelect }: PickerContentProps): ReactNode {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');
  const deferredQuery = useDeferredValue(searchQuery.trim());

  if (isAdding) {
    return (
      <QuickPatientForm
        searchQuery={searchQuery}
        onSelect={onSelect}
        onBack={() => setIsAdding(false)}
      />
    );
  }
  return (
    <>
      <SearchField
        placeholder={t('patients.searchPlaceholder')}
        autoCapitalize="words"
        value={searchQuery}
        onChange={setSearchQuery}
        backgroundColor="surfaceInset"
      />
      <PickerList searchQuery={deferredQuery} onSelect={onSelect} onAdd={() => setIsAdding(true)} />
    </>
  );
}

export interface PatientPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** The sheet calls onClose after it. */
  onSelect: (patient: SelectedPatient) => void;
}

export function PatientPickerSheet({
  isOpen,
  onClose,
  onSelect,
}: PatientPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);

  // The content is reset on opening, so that it does not change while the sheet closes.
  const [wasOpen, setWasOpen] = useState(isOpen);
  const [openCount, setOpenCount] = useState(0);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setOpenCount(openCount + 1);
      setIsAdding(false);
    }
  }

  function closeSheet(): void {
    Keyboard.dismiss();
    onClose();
  }

  function handleSelect({ id, full_name }: SelectedPatient): void {
    onSelect({ id, full_name });
    closeSheet();
  }

  return (
    <Sheet
      isFullHeight
      isOpen={isOpen}
      onClose={closeSheet}
      title={t(isAdding ? 'patients.form.newTitle' : 'patients.picker.title')}
    >
      <PickerContent
        key={openCount}
        isAdding={isAdding}
        setIsAdding={setIsAdding}
        onSelect={handleSelect}
      />
    </Sheet>
  );
}
