import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnsentCount } from '@/hooks/useUnsentCount';
import { type Confirmation, requestConfirmation } from '@/stores/confirmation';
import { signOut } from '@/sync/sessionLifecycle';

import { MenuRow } from './MenuRow';

/** Asks first if entries are unsent, or if signing in again is impossible for now. */
export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();
  const isOnline = useIsOnline();

  function getWarning(): Pick<Confirmation, 'title' | 'message'> | null {
    if (unsentCount > 0) {
      return {
        title: t('more.signOut.unsentTitle', { count: unsentCount }),
        message: t('more.signOut.unsentMessage'),
      };
    }
    return isOnline ? null : { title: t('more.signOut.title'), message: t('more.signOut.message') };
  }

  async function confirmAndSignOut(): Promise<void> {
    const warning = getWarning();
    const buttons = {
      confirmLabel: t('more.signOut.confirm'),
      cancelLabel: t('more.signOut.cancel'),
      isDestructive: true,
    };
    if (warning === null || (await requestConfirmation({ ...warning, ...buttons }))) {
      await signOut();
    }
  }

  return (
    <MenuRow
      icon={LogOut}
      tone="slate"
      title={t('more.signOut.action')}
      onPress={confirmAndSignOut}
    />
  );
}
