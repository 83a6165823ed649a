import { XStack, YStack } from '@tamagui/stacks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import { space } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 'md',
  minHeight: 54,
  paddingHorizontal: 'lg',
  paddingVertical: 11,
} as const;

/** The offset of a row's text: its padding, a 40-point icon and the gap after it. */
export const ROW_TEXT_INSET = space.lg + 40 + space.md;

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  /** The line limit of a string subtitle. 0 removes the limit. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Secondary text at the end of the row, such as a setting's current value. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  titleColor,
  subtitle,
  subtitleLineCount = 1,
  leading,
  value,
  trailing,
  hasChevron = false,
  onPress,
  ...props
}: RowProps): ReactNode {
  const content = (
    <>
      {leading}
      <YStack flex={1} gap={1}>
        <Text weight="medium" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </YStack>
      {value !== undefined && (
        <Text variant="caption" color="textSecondary" align="right" style={{ maxWidth: '45%' }}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );
  if (!onPress) {
    return <XStack {...ROW_LAYOUT}>{content}</XStack>;
  }
  return (
    <Touchable {...ROW_LAYOUT} {...props} onPress={onPress}>
      {content}
    </Touchable>
  );
}
