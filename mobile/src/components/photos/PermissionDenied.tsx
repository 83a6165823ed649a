import * as Linking from 'expo-linking';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { showErrorToast } from '@/hooks/useOnlineWrite';

export interface PermissionDeniedProps {
  source: 'camera' | 'library';
  onSettingsOpen?: () => void;
}

export function PermissionDenied({ source, onSettingsOpen }: PermissionDeniedProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      subject="photo"
      icon={source === 'camera' ? CameraOff : Lock}
      tone="amber"
      title={t(`photos.denied.${source}.title`)}
      message={t(`photos.denied.${source}.message`)}
      action={{
        label: t('common.openSettings'),
        onPress: () => Linking.openSettings().then(onSettingsOpen, showErrorToast),
      }}
    />
  );
}
