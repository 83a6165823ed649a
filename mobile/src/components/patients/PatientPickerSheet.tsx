import { type ReactNode, useDeferredValue, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useSheetExitGuard } from '@/components/common/useSheetExitGuard';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

import { PatientPickerList } from './PatientPickerList';
import { buildNewPatientValues } from './patientValues';
import {
  QuickPatientForm,
  type QuickPatientFormProps,
  type SelectedPatient,
} from './QuickPatientForm';

interface PickerContentProps extends QuickPatientFormProps {
  isAdding: boolean;
  onAdd: (searchQuery: string) => void;
}

/** Holds the search text inside the portal, which passes props on too late for a text input. */
function PickerContent({ isAdding, onAdd, ...formProps }: PickerContentProps): ReactNode {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');
  const deferredQuery = useDeferredValue(searchQuery.trim());

  if (isAdding) {
    return <QuickPatientForm {...formProps} />;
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
      <PatientPickerList
        searchQuery={deferredQuery}
        onSelect={formProps.onSelect}
        onAdd={() => onAdd(searchQuery)}
      />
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
  const form = useForm({ defaultValues: buildNewPatientValues() });
  const { isConfirming, requestExit } = useSheetExitGuard(form.formState.isDirty && isAdding);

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

  function openForm(searchQuery: string): void {
    form.reset(buildNewPatientValues(searchQuery));
    setIsAdding(true);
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
      isOpen={isOpen && !isConfirming}
      onClose={() => requestExit(closeSheet)}
      title={t(isAdding ? 'patients.form.newTitle' : 'patients.picker.title')}
    >
      <PickerContent
        key={openCount}
        form={form}
        isAdding={isAdding}
        onAdd={openForm}
        onBack={() => requestExit(() => setIsAdding(false))}
        onSelect={handleSelect}
      />
    </Sheet>
  );
}
