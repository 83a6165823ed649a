import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle, type IconCircleProps } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';

export interface PromptCardProps extends Pick<IconCircleProps, 'icon' | 'tone'> {
  title: string;
  message: string;
  action: ButtonProps;
  onDismiss?: () => void;
}

/** Gives the reason for turning something on, above the button that does it. */
export function PromptCard({
  icon,
  tone,
  title,
  message,
  action,
  onDismiss,
}: PromptCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <XStack gap="md">
        <IconCircle icon={icon} tone={tone} />
        <YStack flex={1} gap={2}>
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </YStack>
      </XStack>
      {/* If both labels do not fit on one line, the action moves above the other button. */}
      <XStack flexWrap="wrap-reverse" gap="sm">
        {onDismiss && (
          <YStack flexGrow={1}>
            <Button isCompact variant="secondary" label={t('more.notNow')} onPress={onDismiss} />
          </YStack>
        )}
        <YStack flexGrow={1} flexShrink={1}>
          <Button isCompact {...action} />
        </YStack>
      </XStack>
    </Card>
  );
}
