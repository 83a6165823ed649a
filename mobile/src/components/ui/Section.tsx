import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void; disabled?: boolean };
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, trailing, children }: SectionProps): ReactNode {
  return (
    <YStack>
      <XStack
        alignItems="center"
        gap="sm"
        minHeight="touchTarget"
        marginTop={-6}
        paddingHorizontal="xs"
      >
        <Text role="heading" variant="section" style={{ flexGrow: 1, flexShrink: 1 }}>
          {title}
        </Text>
        {trailing}
        {action && (
          <Touchable
            onPress={action.onPress}
            disabled={action.disabled}
            minWidth="touchTarget"
            minHeight="touchTarget"
            alignItems="flex-end"
            justifyContent="center"
          >
            <Text variant="caption" weight="semibold" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </XStack>
      <YStack gap="sm">{children}</YStack>
    </YStack>
  );
}

export interface LabeledGroupProps {
  label: string;
  footnote?: string;
  children: ReactNode;
}

/** A smaller heading, for groups of settings. */
export function LabeledGroup({ label, footnote, children }: LabeledGroupProps): ReactNode {
  const textProps = {
    variant: 'caption',
    color: 'textSecondary',
    style: { paddingHorizontal: 4 },
  } as const;
  return (
    <YStack gap="sm" marginTop="xs">
      <Text {...textProps} role="heading" weight="medium">
        {label}
      </Text>
      {children}
      {footnote !== undefined && <Text {...textProps}>{footnote}</Text>}
    </YStack>
  );
}
