import { XStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';

const PERMISSIONS = [
  { name: 'allowed', icon: Check, tone: 'green' },
  { name: 'denied', icon: Lock, tone: 'slate' },
] as const;

export function AssistantPermissions(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <Text role="heading" weight="semibold">
        {t('staff.invite.permissions.title')}
      </Text>
      {PERMISSIONS.map(({ name, icon, tone }) => (
        <XStack key={name} alignItems="center" gap="md">
          <IconCircle icon={icon} tone={tone} size={32} />
          <Text flex={1} variant="caption" color="textSecondary">
            {t(`staff.invite.permissions.${name}`)}
          </Text>
        </XStack>
      ))}
    </Card>
  );
}
