import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { LabeledGroup } from '@/components/ui/Section';
import { useMe } from '@/hooks/useMe';
import { useUnsentCount } from '@/hooks/useUnsentCount';
import { requestConfirmation } from '@/stores/confirmation';
import { signOut } from '@/sync/sessionLifecycle';

import { MenuRow } from './MenuRow';

export function PreferencesMenu(): ReactNode {
  const { t } = useTranslation();
  const { locale, theme } = useMe().member;
  const unsentCount = useUnsentCount();

  function confirmSignOut(): Promise<boolean> {
    return requestConfirmation({
      title: t('more.signOut.unsentTitle', { count: unsentCount }),
      message: t('more.signOut.unsentMessage'),
      confirmLabel: t('more.signOut.confirm'),
      cancelLabel: t('more.signOut.cancel'),
      isDestructive: true,
    });
  }

  async function handleSignOut(): Promise<void> {
    if (unsentCount === 0 || (await confirmSignOut())) {
      await signOut();
    }
  }

  return (
    <LabeledGroup label={t('more.preferencesGroup')}>
      <RowGroup>
        <MenuRow
          icon={Bell}
          tone="red"
          title={t('more.notifications')}
          onPress={() => router.navigate('/notification-preferences')}
        />
        <MenuRow
          icon={Languages}
          tone="green"
          title={t('more.appearance.title')}
          value={`${t(`more.appearance.languages.${locale}`)} · ${t(`more.appearance.themes.${theme}`)}`}
          onPress={() => router.navigate('/appearance')}
        />
        <MenuRow
          icon={ShieldCheck}
          tone="blue"
          title={t('security.title')}
          onPress={() => router.navigate('/security')}
        />
        <MenuRow
          icon={LogOut}
          tone="slate"
          title={t('more.signOut.action')}
          onPress={handleSignOut}
        />
      </RowGroup>
    </LabeledGroup>
  );
}
