import { usePreventRemove } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { closeScreen } from '@/components/ui/navigation';
import { requestConfirmation } from '@/stores/confirmation';
import { useSessionStore } from '@/stores/session';

export interface FormExitGuardProps<Values extends FieldValues> {
  control: Control<Values>;
  isSaved: boolean;
  /** Navigates away after saving. Defaults to closing the screen. */
  onSaved?: () => void;
}

/**
 * Asks before a changed form is left, and leaves once it is saved. It is a component so that a
 * change of isDirty does not re-render the form.
 */
export function FormExitGuard<Values extends FieldValues>({
  control,
  isSaved,
  onSaved = closeScreen,
}: FormExitGuardProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control });
  const isSignedIn = useSessionStore((state) => state.isSignedIn);
  const [isDiscarded, setIsDiscarded] = useState(false);

  const disablePrevention = usePreventRemove(
    isDirty && isSignedIn && !isSaved && !isDiscarded,
    async ({ repeat }) => {
      const isConfirmed = await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      });
      if (isConfirmed) {
        setIsDiscarded(true);
        repeat();
      }
    },
  );

  const leaveScreen = useEffectEvent(() => {
    disablePrevention();
    onSaved();
  });
  useEffect(() => {
    if (isSaved) {
      leaveScreen();
    }
  }, [isSaved]);

  return null;
}
