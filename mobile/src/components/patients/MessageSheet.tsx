import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { openExternalUrl } from '@/components/ui/navigation';
import { Row } from '@/components/ui/Row';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { space } from '@/theme/metrics';
import { buildWhatsAppUrl } from '@/utils/phone';

export interface MessageSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  dialString: string;
}

export function MessageSheet({ isOpen, onClose, dialString }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();

  function openMessageApp(url: string): void {
    onClose();
    openExternalUrl(url);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('patients.card.messageTitle')}>
      <RowGroup marginHorizontal={-space.lg}>
        <Row
          hasChevron
          title={t('patients.card.whatsApp')}
          leading={<IconCircle icon={MessageCircle} tone="green" />}
          onPress={() => openMessageApp(buildWhatsAppUrl(dialString))}
        />
        <Row
          hasChevron
          title={t('patients.card.sms')}
          leading={<IconCircle icon={MessageSquareText} tone="blue" />}
          onPress={() => openMessageApp(`sms:${dialString}`)}
        />
      </RowGroup>
    </Sheet>
  );
}
