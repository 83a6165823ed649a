import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCanWriteOnline } from '@/hooks/useIsOnline';

import { AdminWriteBanner } from './AdminWriteBanner';
import { FormExitGuard } from './FormExitGuard';

export interface AdminFormScreenProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Stays visible above the submit button. */
  submitNotice?: ReactNode;
  /** Closes the form without asking about unsaved changes. */
  isDeleted?: boolean;
  /** The form stays open if this rejects or resolves to false. */
  onSave: (values: Values) => Promise<unknown>;
  /** Navigates away after saving. Defaults to closing the screen. */
  onSaved?: () => void;
  children: ReactNode;
}

/** A form whose write bypasses the queue. Offline or read-only, it says why it cannot be saved. */
export function AdminFormScreen<Values extends FieldValues>({
  form,
  title,
  submitLabel,
  submitNotice,
  isDeleted = false,
  onSave,
  onSaved,
  children,
}: AdminFormScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const canWrite = useCanWriteOnline();
  const { submitForm, isSaving, isSaved } = useFormSubmit(form, onSave);
  return (
    <Screen>
      <StackHeader isForm title={title} />
      <FormScrollView
        footer={
          <>
            {submitNotice}
            <Button
              label={submitLabel ?? t('common.save')}
              disabled={!canWrite}
              isLoading={isSaving}
              onPress={submitForm}
            />
          </>
        }
      >
        <AdminWriteBanner />
        <FormProvider {...form}>{children}</FormProvider>
      </FormScrollView>
      <FormExitGuard control={form.control} isSaved={isSaved || isDeleted} onSaved={onSaved} />
    </Screen>
  );
}
