import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { Field, type FieldProps, INPUT_LAYOUT } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectFieldProps extends Omit<FieldProps, 'children'> {
  value: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({
  value,
  placeholder = '',
  icon,
  disabled,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Touchable
        {...INPUT_LAYOUT}
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        borderColor={fieldProps.error ? 'red' : 'border'}
        disabled={disabled}
        onPress={onPress}
      >
        {icon && <Icon icon={icon} color="textSecondary" size={18} />}
        <Text flex={1} color={value === null ? 'textSecondary' : 'text'}>
          {value ?? placeholder}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" size={18} />
      </Touchable>
    </Field>
  );
}
