import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import type { TextRules } from '@/i18n/validationRules';

import { Field, type FieldProps, INPUT_LAYOUT } from './Field';
import { Icon } from './Icon';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = Omit<FieldProps, 'children'> &
  Omit<TextInputProps, 'onFocus' | 'onBlur'> & { icon?: LucideIcon };

/** For a name input whose onSubmitEditing focuses the next input; the keyboard stays open. */
export const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function TextField({ label, hint, error, icon, ...props }: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? 'primary' : 'border';
  return (
    <Field label={label} hint={hint} error={error}>
      <XStack {...INPUT_LAYOUT} borderColor={error ? 'red' : borderColor}>
        {icon && <Icon icon={icon} color="textSecondary" size={18} />}
        <TextInput
          aria-label={label}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </XStack>
    </Field>
  );
}

export type FormTextFieldProps<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  rules?: TextRules;
};

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}
