import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

export function NoScreenLockBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      icon={ShieldAlert}
      tone="amber"
      title={t('security.lock.unavailable')}
      message={t('security.lock.unavailableMessage')}
    />
  );
}
