import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ReadOnlyBanner } from './ReadOnlyBanner';

/** For a screen whose writes bypass the queue. Renders nothing while online. */
export function ConnectionRequiredBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    !isOnline && (
      <Banner
        icon={CloudOff}
        tone="amber"
        title={t('common.offline')}
        message={t('common.needsConnection')}
      />
    )
  );
}

/** Explains why useCanWriteOnline is false. */
export function AdminWriteBanner(): ReactNode {
  return (
    <>
      <ReadOnlyBanner />
      <ConnectionRequiredBanner />
    </>
  );
}
