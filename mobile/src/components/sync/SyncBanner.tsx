import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnsentMutations } from '@/hooks/useMutationQueue';
import { useUnsentUploads } from '@/hooks/useUploads';

function openUnsentEntries(): void {
  router.navigate('/unsent');
}

/** The offline banner above cached content. It also reports rejected entries. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const entries = [...useUnsentMutations(), ...useUnsentUploads()];
  const rejectedCount = entries.filter(({ status }) => status !== 'pending').length;

  if (!isOnline) {
    const title =
      entries.length > 0
        ? t('sync.offlineWithCount', { count: entries.length })
        : t('common.offline');
    return <Banner icon={CloudOff} tone="amber" title={title} onPress={openUnsentEntries} />;
  }
  return (
    rejectedCount > 0 && (
      <Banner
        icon={CircleAlert}
        tone="red"
        title={t('sync.rejectedCount', { count: rejectedCount })}
        onPress={openUnsentEntries}
      />
    )
  );
}
