import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberRead } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { getMemberStatus } from '@/utils/staff';

const APPEARANCES = {
  invited: { icon: Clock, tone: 'blue' },
  invitationFailed: { icon: MailWarning, tone: 'amber' },
  deactivated: { icon: Ban, tone: 'slate' },
} as const;

export interface MemberStatusProps {
  member: MemberRead;
}

export function MemberStatusBadge({ member }: MemberStatusProps): ReactNode {
  const { t } = useTranslation();
  const status = getMemberStatus(member);
  return (
    status !== 'active' && <Badge {...APPEARANCES[status]} label={t(`staff.statuses.${status}`)} />
  );
}

export function MemberStatusBanner({ member }: MemberStatusProps): ReactNode {
  const { t } = useTranslation();
  const status = getMemberStatus(member);
  return (
    status !== 'active' && (
      <Banner
        {...APPEARANCES[status]}
        title={t(`staff.notices.${status}.title`)}
        message={t(`staff.notices.${status}.message`)}
      />
    )
  );
}
