import { type ReactNode, useState } from 'react';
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

/** Holds the text itself: a sheet gets its parent's props one commit late, which would move the cursor. */
function TextEditor({
  onClose,
  rules,
  value,
  onChange,
  ...props
}: Omit<TextSheetProps, 'isOpen' | 'title'>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const result = rules.validate(text);

  function handleChange(nextText: string): void {
    setText(nextText);
    onChange(nextText);
  }

  return (
    <>
      <TextField
        {...props}
        autoFocus
        value={text}
        error={result === true ? undefined : result}
        onChangeText={handleChange}
        enterKeyHint={props.multiline ? 'enter' : 'done'}
        onSubmitEditing={props.multiline ? undefined : onClose}
      />
      <Button label={t('common.done')} disabled={result !== true} onPress={onClose} />
    </>
  );
}

export function TextSheet({ isOpen, title, ...props }: TextSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={title}>
      <TextEditor {...props} />
    </Sheet>
  );
}
