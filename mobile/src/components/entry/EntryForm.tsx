import { YStack } from '@tamagui/stacks';
import { type ReactNode, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormExitGuard } from '@/components/common/FormExitGuard';
import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { TransactionTypeControl } from '@/components/common/TransactionTypeControl';
import { RowGroup } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/Chip';
import { StackHeader } from '@/components/ui/Header';
import { Keypad } from '@/components/ui/Keypad';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useMe } from '@/hooks/useMe';
import type { EditableTransactionFields } from '@/hooks/useTransactionWrites';
import { hideToast } from '@/stores/toast';
import { space } from '@/theme/metrics';
import { applyKey, type KeypadKey } from '@/utils/amountInput';

import { EntryAmount } from './EntryAmount';
import { EntryNoteChip } from './EntryNoteChip';
import { EntryOperationRow } from './EntryOperationRow';
import { EntryOptionsButton } from './EntryOptionsButton';
import { EntryPaymentChip } from './EntryPaymentChip';
import { EntryShortcuts } from './EntryShortcuts';
import { EntryTimeChip } from './EntryTimeChip';
import { type EntryValues, toTransactionFields } from './entryValues';

export interface EntryFormProps {
  initialValues: EntryValues;
  onSave: (fields: EditableTransactionFields) => Promise<void>;
}

/** Quick Entry: the screen that creates or edits a transaction. */
export function EntryForm({ initialValues, onSave }: EntryFormProps): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useMe();
  const insets = useSafeAreaInsets();
  const form = useForm({ defaultValues: initialValues });
  const { submitForm, isSaved } = useFormSubmit(form, (values) =>
    onSave(toTransactionFields(values)),
  );

  // The previous entry's Undo button would lie over the keypad.
  useEffect(hideToast, []);

  function handleKeyPress(key: KeypadKey): void {
    form.setValue('amount', applyKey(form.getValues('amount'), key), { shouldDirty: true });
  }

  return (
    <Screen>
      <FormExitGuard control={form.control} isSaved={isSaved} />
      <StackHeader
        isForm
        title={
          <Controller
            control={form.control}
            name="type"
            render={({ field }) => (
              <TransactionTypeControl value={field.value} onChange={field.onChange} />
            )}
          />
        }
        actions={isAdmin && <EntryOptionsButton form={form} />}
      />
      <ScreenScrollView>
        <ReadOnlyBanner />
        <EntryShortcuts form={form} />
        <RowGroup>
          <EntryOperationRow form={form} />
        </RowGroup>
      </ScreenScrollView>
      <YStack
        gap="sm"
        paddingHorizontal="lg"
        paddingTop={14}
        paddingBottom={Math.max(insets.bottom, space.md)}
        borderTopLeftRadius="sheet"
        borderTopRightRadius="sheet"
        backgroundColor="card"
      >
        <EntryAmount form={form} />
        <ChipRow>
          <EntryPaymentChip form={form} />
          <EntryTimeChip form={form} />
          <EntryNoteChip form={form} />
        </ChipRow>
        <Keypad
          onKeyPress={handleKeyPress}
          submitLabel={t('common.save')}
          isSubmitDisabled={isReadOnly}
          onSubmit={submitForm}
        />
      </YStack>
    </Screen>
  );
}
