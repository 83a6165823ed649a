import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/TextField';
import { buildTextRules } from '@/i18n/validationRules';

/** Transactions, appointments and charges share one note type on the server. */
export const MAX_NOTE_LENGTH = MAX_LENGTHS.TransactionCreate.note;

export interface NoteFieldProps<Values extends FieldValues> extends Pick<
  FormTextFieldProps<Values>,
  'control' | 'name' | 'autoFocus'
> {
  label?: string;
  maxLength?: number;
}

export function NoteField<Values extends FieldValues>({
  label,
  maxLength = MAX_NOTE_LENGTH,
  ...props
}: NoteFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      multiline
      label={label ?? t('common.note')}
      rules={buildTextRules({ maxLength })}
    />
  );
}
