import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '@/components/common/PromptCard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAddPasskey } from '@/hooks/usePasskeys';
import { useLatestTransactions } from '@/hooks/useTransactions';
import { getServices } from '@/services/registry';
import { closePasskeyOffer, usePasskeyOfferStore } from '@/sync/passkeyOffer';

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
    <PromptCard
      icon={KeyRound}
      tone="violet"
      title={t('security.passkeys.offerTitle')}
      message={t('security.passkeys.footnote')}
      action={{ label: t('security.passkeys.add'), isLoading: isPending, onPress: addPasskey }}
      onDismiss={closePasskeyOffer}
    />
  );
}
