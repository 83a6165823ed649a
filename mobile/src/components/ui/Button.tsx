import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'text' },
  destructive: { background: 'red', foreground: 'onPrimary' },
  text: { background: 'transparent', foreground: 'primary' },
  destructiveText: { background: 'transparent', foreground: 'red' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  isLoading?: boolean;
  isCompact?: boolean;
  flex?: number;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  disabled = false,
  isLoading = false,
  isCompact = false,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[variant];
  const isSmallText = isCompact || background === 'transparent';
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="sm"
      minHeight={isCompact ? 'touchTarget' : 'control'}
      paddingHorizontal={isCompact ? 'md' : 'lg'}
      paddingVertical="xs"
      borderRadius="control"
      backgroundColor={background}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} />}
      <Text
        variant={isSmallText ? 'body' : 'section'}
        weight="semibold"
        color={foreground}
        align="center"
        style={{ flexShrink: 1 }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
