import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface FloatingButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** The main action of a tab. */
export function FloatingButton({ icon, label, ...props }: FloatingButtonProps): ReactNode {
  const palette = usePalette();
  // Stays opaque when disabled, because list rows scroll under it.
  const appearance = props.disabled
    ? { backgroundColor: 'surfaceVariant', opacity: 1 }
    : { backgroundColor: 'primary', style: { boxShadow: `0 6px 18px ${palette.shadow}` } };
  return (
    <Touchable
      {...props}
      aria-label={label}
      position="absolute"
      right={space.lg}
      bottom={space.lg}
      width="floatingButton"
      height="floatingButton"
      alignItems="center"
      justifyContent="center"
      borderRadius="full"
      {...appearance}
    >
      <Icon icon={icon} color={props.disabled ? 'textSecondary' : 'onPrimary'} size={26} />
    </Touchable>
  );
}
