import ImageOff from 'lucide-react-native/icons/image-off';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClinicExportRow } from '@/components/security/ClinicExportRow';
import { DeletionFlow } from '@/components/security/DeletionFlow';
import { RowGroup } from '@/components/ui/Card';
import { LabeledGroup } from '@/components/ui/Section';

export default function DeleteClinicScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DeletionFlow
      target="clinic"
      consequences={[
        { icon: ReceiptText, text: t('security.deletion.clinic.records') },
        { icon: ImageOff, text: t('security.deletion.clinic.photos') },
        { icon: UsersRound, text: t('security.deletion.clinic.team') },
      ]}
    >
      <LabeledGroup label={t('security.deletion.keepCopy')}>
        <RowGroup>
          <ClinicExportRow />
        </RowGroup>
      </LabeledGroup>
    </DeletionFlow>
  );
}
