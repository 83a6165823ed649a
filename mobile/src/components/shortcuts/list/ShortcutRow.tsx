import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShortcutRead } from '@/api/generated/api.schemas';
import { FittedText } from '@/components/ui/FittedText';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/i18n/useFormat';
import { getSignedAmount } from '@/utils/money';

import { SHORTCUT_ICONS } from '../shortcutIcons';

export interface ShortcutRowProps {
  shortcut: ShortcutRead;
}

export function ShortcutRow({ shortcut }: ShortcutRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const amount = formatMoney(getSignedAmount(shortcut), shortcut.currency, { showPlusSign: true });
  return (
    <Touchable
      flex={1}
      flexDirection="row"
      alignItems="center"
      gap="md"
      paddingHorizontal="md"
      onPress={() => router.navigate(`/shortcuts/${shortcut.id}/edit`)}
    >
      <IconCircle icon={SHORTCUT_ICONS[shortcut.icon]} tone={shortcut.color} />
      <YStack flex={1} gap={1}>
        <Text weight="medium" numberOfLines={1}>
          {shortcut.label}
        </Text>
        <FittedText variant="caption" color="textSecondary">
          {`${amount} · ${t(`common.paymentMethods.${shortcut.payment_method}`)}`}
        </FittedText>
      </YStack>
    </Touchable>
  );
}
