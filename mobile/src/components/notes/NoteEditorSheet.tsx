import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import { playSuccessHaptic } from '@/services/haptics';
import { requestConfirmation, useConfirmationStore } from '@/stores/confirmation';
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
  const { isDirty } = form.formState;
  // The confirmation takes the sheet's place, so a sheet that was dragged away returns after it.
  const isConfirming = useConfirmationStore(({ resolve }) => resolve !== null);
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

  async function handleClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('photos.note.discardTitle'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  return (
    <Sheet isOpen={isOpen && !isConfirming} onClose={handleClose} title={title}>
      <NoteField autoFocus control={form.control} name="text" maxLength={maxLength} />
      <Button label={t('common.save')} onPress={() => form.handleSubmit(saveText)()} />
    </Sheet>
  );
}
