import LogOut from 'lucide-react-native/icons/log-out';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionFlow } from '@/components/security/DeletionFlow';
import { LastAdminNotice } from '@/components/security/LastAdminNotice';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { isLastActiveAdmin } from '@/utils/staff';

export default function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { member } = useMe();
  const { data: members = [] } = useMembers();
  if (isLastActiveAdmin(member, members)) {
    return <LastAdminNotice />;
  }
  return (
    <DeletionFlow
      target="account"
      consequences={[
        { icon: UserRoundX, text: t('security.deletion.account.identity') },
        { icon: LogOut, text: t('security.deletion.account.devices') },
        { icon: ReceiptText, text: t('security.deletion.account.records') },
      ]}
    />
  );
}
