import { YStack } from '@tamagui/stacks';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';

export interface PreviewNoticeProps {
  onRetry: () => void;
}

/** Lies over a photo of which only the thumbnail could be loaded. */
export function PreviewNotice({ onRetry }: PreviewNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <YStack position="absolute" top={0} left={0} right={0} paddingHorizontal="lg">
      {isOnline ? (
        <Banner
          icon={RefreshCw}
          tone="red"
          title={t('photos.viewer.loadFailed')}
          onPress={onRetry}
        />
      ) : (
        <Banner icon={CloudOff} tone="amber" title={t('photos.viewer.previewOffline')} />
      )}
    </YStack>
  );
}
