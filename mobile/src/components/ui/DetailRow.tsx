import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ROW_LAYOUT } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LAYOUT = { ...ROW_LAYOUT, minHeight: 'touchTarget' } as const;

export interface DetailRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
  /** Makes the value a link. */
  onPress?: () => void;
}

/** One field of a record on its detail screen. */
export function DetailRow({ icon, label, value, onPress }: DetailRowProps): ReactNode {
  const content = (
    <>
      <Icon icon={icon} color="textSecondary" size={18} />
      <Text color="textSecondary" style={{ maxWidth: '50%', flexShrink: 0 }}>
        {label}
      </Text>
      <Text
        flex={1}
        weight="medium"
        align="right"
        color={onPress ? 'primary' : 'text'}
        style={{ minWidth: 0 }}
      >
        {value}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable {...LAYOUT} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <XStack {...LAYOUT}>{content}</XStack>
  );
}
