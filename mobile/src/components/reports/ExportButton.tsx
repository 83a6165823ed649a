import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useExport } from '@/hooks/useExport';
import { useIsOnline } from '@/hooks/useIsOnline';

import { usePeriodLabels } from './usePeriodLabels';
import type { PeriodSelection } from './usePeriodSelection';

export interface ExportButtonProps {
  selection: PeriodSelection;
}

/** Opens a sheet that says what the period's workbook holds, and downloads it. */
export function ExportButton({ selection: { period, range } }: ExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const labels = usePeriodLabels(period, range);
  const isOnline = useIsOnline();
  const workbookExport = useExport();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('reports.export.title');

  function closeSheet(): void {
    setIsOpen(false);
  }

  function downloadWorkbook(): void {
    workbookExport.mutate({ kind: 'transactions', ...range }, { onSuccess: closeSheet });
  }

  return (
    <>
      <IconButton icon={Download} label={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={title}>
        <Text color="textSecondary">{t('reports.export.message')}</Text>
        <RowGroup backgroundColor="surfaceInset">
          <Row
            title={labels.title}
            subtitle={t('reports.export.fileType')}
            leading={<IconCircle icon={FileSpreadsheet} tone="green" />}
          />
        </RowGroup>
        {!isOnline && <Banner icon={CloudOff} tone="amber" title={t('reports.export.offline')} />}
        <Button
          label={t('reports.export.download')}
          icon={Download}
          disabled={!isOnline}
          isLoading={workbookExport.isPending}
          onPress={downloadWorkbook}
        />
      </Sheet>
    </>
  );
}
