import { router } from 'expo-router';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

import { PageIntro } from './PageIntro';

export function LastAdminNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <PageIntro
          subject="card"
          icon={ShieldUser}
          tone="amber"
          title={t('security.deletion.lastAdmin.title')}
          message={t('security.deletion.lastAdmin.message')}
        />
        <Button
          label={t('security.deletion.lastAdmin.openStaff')}
          onPress={() => router.navigate('/staff')}
        />
        <Button
          label={t('security.deletion.clinic.action')}
          variant="destructiveText"
          onPress={() => router.replace('/security/delete-clinic')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
