import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '@/components/common/PromptCard';
import { showErrorToast } from '@/hooks/useOnlineWrite';

const VARIANTS = {
  permission: { icon: BellRing, tone: 'blue', actionKey: 'notifications.permission.allow' },
  denied: { icon: BellOff, tone: 'amber', actionKey: 'common.openSettings' },
  exactAlarms: { icon: AlarmClock, tone: 'amber', actionKey: 'common.openSettings' },
} as const;

export interface PermissionCardProps {
  variant: keyof typeof VARIANTS;
  onAccept: () => Promise<void>;
  onDismiss?: () => void;
}

/** Says why a system permission is needed, and offers to grant it. */
export function PermissionCard({ variant, onAccept, onDismiss }: PermissionCardProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone, actionKey } = VARIANTS[variant];
  return (
    <PromptCard
      icon={icon}
      tone={tone}
      title={t(`notifications.${variant}.title`)}
      message={t(`notifications.${variant}.message`)}
      action={{ label: t(actionKey), onPress: () => onAccept().catch(showErrorToast) }}
      onDismiss={onDismiss}
    />
  );
}
