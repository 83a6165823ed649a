import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ROW_LAYOUT } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/metrics';

export interface MenuRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  /** Moves below the title when both do not fit on one line. */
  value?: string;
  onPress: () => void;
}

/** Denser than Row, so that the whole menu fits on one screen. */
export function MenuRow({ icon, tone, title, value, onPress }: MenuRowProps): ReactNode {
  return (
    <Touchable {...ROW_LAYOUT} minHeight={50} paddingVertical="sm" onPress={onPress}>
      <IconCircle icon={icon} tone={tone} size={32} />
      <XStack
        flex={1}
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        columnGap="xs"
        marginRight={-space.sm}
      >
        <Text weight="medium">{title}</Text>
        {value !== undefined && (
          <Text variant="caption" color="textSecondary">
            {value}
          </Text>
        )}
      </XStack>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  );
}
