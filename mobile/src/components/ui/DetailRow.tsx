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

/** One field of a record on its detail screen. A long value moves below its label. */
export function DetailRow({ icon, label, value, onPress }: DetailRowProps): ReactNode {
  const content = (
    <>
      <Icon icon={icon} color="textSecondary" size={18} />
      <XStack flex={1} flexWrap="wrap" justifyContent="space-between" columnGap="md" rowGap={2}>
        <Text color="textSecondary">{label}</Text>
        <Text weight="medium" color={onPress ? 'primary' : 'text'} style={{ maxWidth: '100%' }}>
          {value}
        </Text>
      </XStack>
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
