import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { Chip } from '@/components/ui/Chip';
import { TextSheet } from '@/components/ui/TextSheet';
import { buildTextRules } from '@/i18n/validationRules';

import type { EntryFieldProps } from './entryValues';

export function EntryNoteChip({ form: { control } }: EntryFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rules = buildTextRules({ maxLength: MAX_LENGTHS.TransactionCreate.note });
  const { value, onChange } = useController({ control, name: 'note', rules }).field;
  return (
    <>
      <Chip
        icon={NotebookPen}
        label={t('common.note')}
        isSelected={value.trim() !== ''}
        onPress={() => setIsSheetOpen(true)}
      />
      <TextSheet
        multiline
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('entry.noteTitle')}
        label={t('common.note')}
        rules={rules}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
