import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';

import { Icon } from './Icon';
import { Circle } from './IconCircle';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName | 'transparent';
  disabled?: boolean;
  /** Shows a dot, for example for unread items or active filters. */
  hasIndicator?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  backgroundColor = 'card',
  hasIndicator = false,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      {...props}
      aria-label={label}
      width="touchTarget"
      height="touchTarget"
      alignItems="center"
      justifyContent="center"
      borderRadius="full"
      backgroundColor={backgroundColor}
    >
      <Icon icon={icon} color={color} />
      {hasIndicator && (
        <Circle
          position="absolute"
          top={9}
          right={10}
          width={11}
          height={11}
          borderWidth={2}
          borderColor="card"
          backgroundColor="red"
        />
      )}
    </Touchable>
  );
}
