import { XStack, YStack } from '@tamagui/stacks';
import KeyRound from 'lucide-react-native/icons/key-round';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAddPasskey } from '@/hooks/usePasskeys';
import { useLatestTransactions } from '@/hooks/useTransactions';
import { getServices } from '@/services/registry';
import { closePasskeyOffer, usePasskeyOfferStore } from '@/sync/passkeyOffer';
import { space } from '@/theme/metrics';

/** Waits for the clinic's first transaction, so that it does not compete with the setup steps. */
export function PasskeyOffer(): ReactNode {
  const { t } = useTranslation();
  const isOpen = usePasskeyOfferStore((state) => state.isOpen);
  const isOnline = useIsOnline();
  const hasTransactions = useLatestTransactions().transactions.length > 0;
  const { addPasskey, isPending } = useAddPasskey();
  if (!isOpen || !isOnline || !hasTransactions || !getServices().passkeys.isSupported()) {
    return null;
  }
  return (
    <Card gap="md">
      <XStack gap="md">
        <IconCircle icon={KeyRound} tone="violet" />
        <YStack flex={1} gap={2}>
          <Text role="heading" weight="semibold">
            {t('security.passkeys.offerTitle')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('security.passkeys.footnote')}
          </Text>
        </YStack>
        <YStack margin={-space.md}>
          <IconButton
            icon={X}
            label={t('security.passkeys.dismissOffer')}
            color="textSecondary"
            onPress={closePasskeyOffer}
          />
        </YStack>
      </XStack>
      <Button
        label={t('security.passkeys.add')}
        variant="secondary"
        isCompact
        isLoading={isPending}
        onPress={addPasskey}
      />
    </Card>
  );
}
