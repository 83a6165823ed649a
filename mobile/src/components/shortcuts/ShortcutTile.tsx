import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import type { ShortcutRead } from '@/api/generated/api.schemas';
import { FittedText } from '@/components/ui/FittedText';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { getSignedAmount } from '@/utils/money';

import { SHORTCUT_ICONS } from './shortcutIcons';

export interface ShortcutTileProps {
  shortcut: Pick<ShortcutRead, 'label' | 'type' | 'amount' | 'currency' | 'icon' | 'color'>;
  isSelected?: boolean;
}

export function ShortcutTile({ shortcut, isSelected = false }: ShortcutTileProps): ReactNode {
  const { formatMoney } = useFormat();
  return (
    <YStack
      flexGrow={1}
      gap={6}
      paddingVertical="sm"
      paddingLeft={10}
      paddingRight={2}
      borderWidth={2}
      borderColor={isSelected ? 'primary' : 'card'}
      borderRadius="tile"
      backgroundColor="card"
    >
      <IconCircle icon={SHORTCUT_ICONS[shortcut.icon]} tone={shortcut.color} size={32} />
      <YStack>
        <Text variant="caption" weight="semibold" numberOfLines={2}>
          {shortcut.label}
        </Text>
        <FittedText variant="caption" color="textSecondary">
          {formatMoney(getSignedAmount(shortcut), shortcut.currency)}
        </FittedText>
      </YStack>
    </YStack>
  );
}
