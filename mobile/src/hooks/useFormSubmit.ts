import { useRef, useState } from 'react';
import type { FieldValues, SubmitErrorHandler, UseFormReturn } from 'react-hook-form';

import { i18n } from '@/i18n';
import { playSuccessHaptic } from '@/services/haptics';
import { hideToast, showToast } from '@/stores/toast';

import { showErrorToast } from './useOnlineWrite';

export interface FormSubmit {
  submitForm: () => Promise<void>;
  isSaving: boolean;
  /** Pass to FormExitGuard, which then closes the screen. */
  isSaved: boolean;
}

/** The invalid field may be scrolled out of view. */
function reportInvalidForm(): void {
  showToast({ message: i18n.t('errors.invalidForm'), isError: true });
}

/**
 * Validate and save a form once, however often Save is pressed. The form stays open with its input
 * if saveValues rejects, which shows the error, or resolves to false.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<unknown>,
  onInvalid: SubmitErrorHandler<Values> = reportInvalidForm,
): FormSubmit {
  const isLocked = useRef(false);
  const [status, setStatus] = useState<'editing' | 'saving' | 'saved'>('editing');

  async function saveOnce(values: Values): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    hideToast();
    setStatus('saving');
    try {
      if ((await saveValues(values)) !== false) {
        playSuccessHaptic();
        setStatus('saved');
        return;
      }
    } catch (error) {
      showErrorToast(error);
    }
    isLocked.current = false;
    setStatus('editing');
  }

  return {
    submitForm: () => form.handleSubmit(saveOnce, onInvalid)(),
    isSaving: status === 'saving',
    isSaved: status === 'saved',
  };
}
