import { YStack } from '@tamagui/stacks';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { Controller, type FieldErrors, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormExitGuard } from '@/components/common/FormExitGuard';
import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { TransactionTypeControl } from '@/components/common/TransactionTypeControl';
import { PhotoChip } from '@/components/photos/PhotoChip';
import { RowGroup } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/Chip';
import { StackHeader } from '@/components/ui/Header';
import { Keypad } from '@/components/ui/Keypad';
import { Screen } from '@/components/ui/Screen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useMe } from '@/hooks/useMe';
import type { EditableTransactionFields } from '@/hooks/useTransactionWrites';
import { useQueuedPhotoCount } from '@/hooks/useUploads';
import { enqueuePhotos } from '@/sync/uploadQueue';
import { space } from '@/theme/metrics';
import { applyKey, type KeypadKey } from '@/utils/amountInput';

import { EntryAmount } from './EntryAmount';
import { EntryCharges } from './EntryCharges';
import { EntryNoteChip } from './EntryNoteChip';
import { EntryOperationRow } from './EntryOperationRow';
import { EntryOptionsButton } from './EntryOptionsButton';
import { EntryPatientRow } from './EntryPatientRow';
import { EntryPaymentChip } from './EntryPaymentChip';
import { EntryShortcuts } from './EntryShortcuts';
import { EntryTimeChip } from './EntryTimeChip';
import { type EntryValues, setEntryValues, toTransactionFields } from './entryValues';

/** Every error of this form is in view, so only a screen reader must be told. */
function announceFirstError(errors: FieldErrors<EntryValues>): void {
  AccessibilityInfo.announceForAccessibility(Object.values(errors)[0].message ?? '');
}

export interface EntryFormProps {
  transactionId: string;
  /** The photos that the server already has. */
  photoCount?: number;
  initialValues: EntryValues;
  onSave: (fields: EditableTransactionFields) => Promise<void>;
}

/** Quick Entry: the screen that creates or edits a transaction. */
export function EntryForm({
  transactionId,
  photoCount = 0,
  initialValues,
  onSave,
}: EntryFormProps): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useMe();
  const insets = useSafeAreaInsets();
  const form = useForm({ defaultValues: initialValues });
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const existingPhotoCount = photoCount + useQueuedPhotoCount(transactionId);
  const { submitForm, isSaved } = useFormSubmit(form, saveEntry, announceFirstError);

  async function saveEntry(values: EntryValues): Promise<void> {
    await onSave(toTransactionFields(values));
    await enqueuePhotos({ type: 'transaction', id: transactionId }, values.photos);
  }

  function handleKeyPress(key: KeypadKey): void {
    form.setValue('amount', applyKey(form.getValues('amount'), key), { shouldDirty: true });
    if (form.getValues('applied_amount') > 0) {
      // It was entered for the previous amount.
      setEntryValues(form, { applied_amount: 0 });
    }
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
              <TransactionTypeControl
                value={field.value}
                onChange={(type) => setEntryValues(form, { type })}
              />
            )}
          />
        }
        actions={isAdmin && <EntryOptionsButton form={form} />}
      />
      <ScrollView ref={scrollView}>
        <YStack gap="md" paddingHorizontal="lg" paddingBottom="md">
          <ReadOnlyBanner />
          <EntryShortcuts form={form} />
          <RowGroup>
            <EntryOperationRow form={form} />
            <EntryPatientRow form={form} />
          </RowGroup>
          <EntryCharges
            form={form}
            transactionId={transactionId}
            onLayout={() => scrollView.current?.scrollToEnd()}
          />
        </YStack>
      </ScrollView>
      <YStack
        gap="sm"
        paddingHorizontal="lg"
        paddingTop={14}
        paddingBottom={Math.max(insets.bottom, space.md)}
        borderTopWidth={1}
        borderColor="border"
        borderTopLeftRadius="sheet"
        borderTopRightRadius="sheet"
        backgroundColor="card"
      >
        <EntryAmount form={form} />
        <ChipRow>
          <EntryPaymentChip form={form} />
          <EntryTimeChip form={form} />
          <EntryNoteChip form={form} />
          <Controller
            control={form.control}
            name="photos"
            render={({ field }) => (
              <PhotoChip
                value={field.value}
                onChange={field.onChange}
                existingCount={existingPhotoCount}
              />
            )}
          />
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
