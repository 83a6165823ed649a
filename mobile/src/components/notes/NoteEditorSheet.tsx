import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSheetExitGuard } from '@/components/common/useSheetExitGuard';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import { playSuccessHaptic } from '@/services/haptics';
import { trimToNull } from '@/utils/text';

import { NoteField } from './NoteField';

export interface NoteEditorSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  note: string | null;
  maxLength: number;
  /**
   * The function from when the sheet opened is called. It closes over the record as the user saw
   * it, so a teammate's edit in the meantime is a conflict and is not overwritten.
   */
  onSave: (note: string | null) => Promise<void>;
}

export function NoteEditorSheet({
  isOpen,
  onClose,
  title,
  note,
  maxLength,
  onSave,
}: NoteEditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { text: note ?? '' } });
  const { isConfirming, requestExit } = useSheetExitGuard(form.formState.isDirty);
  // Null from the start of a save, so that a second press of Save does nothing.
  const pendingSave = useRef<NoteEditorSheetProps['onSave'] | null>(null);

  const beginEditing = useEffectEvent(() => {
    form.reset({ text: note ?? '' });
    pendingSave.current = onSave;
  });
  useEffect(() => {
    if (isOpen) {
      beginEditing();
    }
  }, [isOpen]);

  async function saveText({ text }: { text: string }): Promise<void> {
    const saveNote = pendingSave.current;
    if (!saveNote) {
      return;
    }
    pendingSave.current = null;
    try {
      await saveNote(trimToNull(text));
      playSuccessHaptic();
      onClose();
    } catch (error) {
      pendingSave.current = saveNote;
      showErrorToast(error);
    }
  }

  return (
    <Sheet isOpen={isOpen && !isConfirming} onClose={() => requestExit(onClose)} title={title}>
      <NoteField autoFocus control={form.control} name="text" maxLength={maxLength} />
      <Button label={t('common.save')} onPress={() => form.handleSubmit(saveText)()} />
    </Sheet>
  );
}
