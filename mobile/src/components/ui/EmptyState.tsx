import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Illustration, type IllustrationProps } from './Illustration';
import { Text } from './Text';

export interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Also serves the "no results", error and permission-denied states. */
export function EmptyState({
  title,
  message,
  action,
  ...illustration
}: EmptyStateProps): ReactNode {
  return (
    <Card alignItems="center" gap="md" padding="xl">
      <Illustration {...illustration} />
      <YStack gap="xs" maxWidth={300}>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </YStack>
      {action && (
        <YStack minWidth={160} marginTop="xs">
          <Button isCompact {...action} />
        </YStack>
      )}
    </Card>
  );
}
