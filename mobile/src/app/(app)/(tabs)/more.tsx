import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClinicMenu } from '@/components/more/ClinicMenu';
import { PreferencesMenu } from '@/components/more/PreferencesMenu';
import { ProfileCard } from '@/components/more/ProfileCard';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { TabHeader } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

export default function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.more')} />
      <ScreenScrollView>
        <SyncBanner />
        <ProfileCard />
        <ClinicMenu />
        <PreferencesMenu />
      </ScreenScrollView>
    </Screen>
  );
}
