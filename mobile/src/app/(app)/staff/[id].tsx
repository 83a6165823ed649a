import { useLocalSearchParams } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminWriteBanner } from '@/components/common/AdminWriteBanner';
import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { SignOutMemberRow } from '@/components/security/SignOutMemberRow';
import { MemberActions } from '@/components/staff/MemberActions';
import { MemberHeader } from '@/components/staff/MemberHeader';
import { MemberStatusBanner } from '@/components/staff/MemberStatus';
import { RetryInvitationButton } from '@/components/staff/RetryInvitationButton';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { StackHeader } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { getMemberStatus, listStaff } from '@/utils/staff';

export default function MemberScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMembers();
  const member = listStaff(query.data ?? []).find((candidate) => candidate.id === id);
  if (!member) {
    return <RecordFallbackScreen title={t('staff.memberTitle')} query={query} />;
  }
  const status = getMemberStatus(member);
  return (
    <Screen>
      <StackHeader title={t('staff.memberTitle')} />
      <ScreenScrollView onRefresh={query.refetch}>
        <AdminWriteBanner />
        <MemberHeader member={member} />
        <MemberStatusBanner member={member} />
        {status === 'invitationFailed' && <RetryInvitationButton member={member} />}
        <RowGroup>
          <DetailRow
            icon={IdCard}
            label={t('staff.role')}
            value={t(`common.roles.${member.role}`)}
          />
          <DetailRow
            icon={CircleDot}
            label={t('staff.status')}
            value={t(`staff.statuses.${status}`)}
          />
        </RowGroup>
        <MemberActions member={member} />
        {status === 'active' && member.id !== me.member.id && <SignOutMemberRow member={member} />}
      </ScreenScrollView>
    </Screen>
  );
}
