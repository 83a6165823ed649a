import { router } from 'expo-router';
import Hospital from 'lucide-react-native/icons/hospital';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionRequiredBanner } from '@/components/common/AdminWriteBanner';
import { AppLockSettings } from '@/components/security/AppLockSettings';
import { ClinicExportRow } from '@/components/security/ClinicExportRow';
import { DeviceList } from '@/components/security/DeviceList';
import { PasskeyList } from '@/components/security/PasskeyList';
import { RowGroup } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { LabeledGroup } from '@/components/ui/Section';
import { useMe } from '@/hooks/useMe';
import { invalidateAllQueries } from '@/sync/invalidation';

export default function SecurityScreen(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useMe();
  return (
    <Screen>
      <StackHeader title={t('security.title')} />
      <ScreenScrollView onRefresh={invalidateAllQueries}>
        <AppLockSettings />
        {/* Below the app lock, which works offline. */}
        <ConnectionRequiredBanner />
        <PasskeyList />
        <DeviceList />
        <LabeledGroup label={t('security.data.heading')}>
          <RowGroup>
            <Row
              title={t('security.privacy.title')}
              leading={<IconCircle icon={ShieldCheck} tone="green" />}
              hasChevron
              onPress={() => router.navigate('/security/privacy')}
            />
            {isAdmin && <ClinicExportRow />}
          </RowGroup>
        </LabeledGroup>
        <RowGroup>
          <Row
            title={t('security.deletion.account.action')}
            titleColor="red"
            leading={<IconCircle icon={UserRoundX} tone="red" />}
            hasChevron
            onPress={() => router.navigate('/security/delete-account')}
          />
          {isAdmin && (
            <Row
              title={t('security.deletion.clinic.action')}
              titleColor="red"
              leading={<IconCircle icon={Hospital} tone="red" />}
              hasChevron
              onPress={() => router.navigate('/security/delete-clinic')}
            />
          )}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
