import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { SyncStatus } from '@/sync/overlay';

export interface SyncBadgeProps {
  status: SyncStatus;
}

export function SyncBadge({ status }: SyncBadgeProps): ReactNode {
  const { t } = useTranslation();
  const isRejected = status === 'rejected';
  return (
    <Badge
      label={t(`sync.status.${status}`)}
      icon={isRejected ? CircleAlert : RefreshCw}
      tone={isRejected ? 'red' : 'amber'}
    />
  );
}
