import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { LabeledGroup } from '@/components/ui/Section';
import { useMe } from '@/hooks/useMe';

import { MenuRow } from './MenuRow';
import { SignOutRow } from './SignOutRow';

export function PreferencesMenu(): ReactNode {
  const { t } = useTranslation();
  const { locale, theme } = useMe().member;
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
        <SignOutRow />
      </RowGroup>
    </LabeledGroup>
  );
}
