import { usePreventRemove } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { closeScreen } from '@/components/ui/navigation';
import { useSessionStore } from '@/stores/session';

import { confirmDiscard } from './confirmDiscard';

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
  const { isDirty } = useFormState({ control });
  const isSignedIn = useSessionStore((state) => state.isSignedIn);
  const [isDiscarded, setIsDiscarded] = useState(false);

  const disablePrevention = usePreventRemove(
    isDirty && isSignedIn && !isSaved && !isDiscarded,
    async ({ repeat }) => {
      if (await confirmDiscard()) {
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
