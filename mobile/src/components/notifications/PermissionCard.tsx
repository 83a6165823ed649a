import { XStack, YStack } from '@tamagui/stacks';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/hooks/useOnlineWrite';

const VARIANTS = {
  permission: { icon: BellRing, tone: 'blue', actionKey: 'notifications.permission.allow' },
  denied: { icon: BellOff, tone: 'amber', actionKey: 'common.openSettings' },
  exactAlarms: { icon: AlarmClock, tone: 'amber', actionKey: 'common.openSettings' },
} as const;

export interface PermissionCardProps {
  variant: keyof typeof VARIANTS;
  onAccept: () => Promise<void>;
  onDismiss?: () => void;
}

/** Says why a system permission is needed, and offers to grant it. */
export function PermissionCard({ variant, onAccept, onDismiss }: PermissionCardProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone, actionKey } = VARIANTS[variant];
  return (
    <Card gap="md">
      <XStack gap="md">
        <IconCircle icon={icon} tone={tone} />
        <YStack flex={1} gap={2}>
          <Text role="heading" weight="semibold">
            {t(`notifications.${variant}.title`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`notifications.${variant}.message`)}
          </Text>
        </YStack>
      </XStack>
      <XStack gap="sm">
        {onDismiss && (
          <Button
            isCompact
            flex={1}
            variant="secondary"
            label={t('notifications.permission.dismiss')}
            onPress={onDismiss}
          />
        )}
        <Button
          isCompact
          flex={1}
          label={t(actionKey)}
          onPress={() => onAccept().catch(showErrorToast)}
        />
      </XStack>
    </Card>
  );
}
