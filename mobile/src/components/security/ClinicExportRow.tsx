import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { useExport } from '@/hooks/useExport';
import { useIsOnline } from '@/hooks/useIsOnline';

export function ClinicExportRow(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const clinicExport = useExport();
  return (
    <Row
      title={t('security.data.export')}
      subtitle={t('security.data.exportHint')}
      subtitleLineCount={0}
      leading={<IconCircle icon={Download} tone="teal" />}
      hasChevron
      disabled={!isOnline || clinicExport.isPending}
      onPress={() => clinicExport.mutate({ kind: 'clinic' })}
    />
  );
}
