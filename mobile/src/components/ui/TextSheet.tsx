import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TextRules } from '@/i18n/validationRules';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { TextField } from './TextField';

export interface TextSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  label: string;
  placeholder?: string;
  multiline?: boolean;
  rules: TextRules;
  value: string;
  /** Called on every keystroke, so that closing the sheet in any way keeps the text. */
  onChange: (value: string) => void;
}

export function TextSheet({
  isOpen,
  onClose,
  title,
  rules,
  onChange,
  ...props
}: TextSheetProps): ReactNode {
  const { t } = useTranslation();
  const result = rules.validate(props.value);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <TextField
        {...props}
        autoFocus
        error={result === true ? undefined : result}
        onChangeText={onChange}
        enterKeyHint={props.multiline ? 'enter' : 'done'}
        onSubmitEditing={props.multiline ? undefined : onClose}
      />
      <Button label={t('common.done')} disabled={result !== true} onPress={onClose} />
    </Sheet>
  );
}
