import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/ui/IconCircle';
import { SwitchRow, type SwitchRowProps } from '@/components/ui/SwitchRow';

export type AdminOnlySwitchProps = Omit<SwitchRowProps, 'title' | 'leading'>;

export function AdminOnlySwitch(props: AdminOnlySwitchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SwitchRow
      title={t('common.adminOnly')}
      subtitle={t('common.adminOnlyHint')}
      leading={<IconCircle icon={Lock} tone="blue" />}
      {...props}
    />
  );
}
