import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminWriteBanner } from '@/components/common/AdminWriteBanner';
import { QueryFallback } from '@/components/common/QueryFallback';
import { StaffGroup } from '@/components/staff/StaffGroup';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useCanWriteOnline } from '@/hooks/useIsOnline';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { listStaff } from '@/utils/staff';

export default function StaffScreen(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useMe();
  const canWrite = useCanWriteOnline();
  const query = useMembers();
  const staff = listStaff(query.data ?? []);
  const inviteAction = {
    label: t('staff.invite.title'),
    icon: UserRoundPlus,
    disabled: !canWrite,
    onPress: () => router.navigate('/staff/new'),
  };
  return (
    <Screen>
      <StackHeader
        title={t('staff.title')}
        actions={
          isAdmin &&
          staff.length > 1 && (
            <IconButton {...inviteAction} color="onPrimary" backgroundColor="primary" />
          )
        }
      />
      <ScreenScrollView onRefresh={query.refetch}>
        {isAdmin ? <AdminWriteBanner /> : <SyncBanner />}
        {!query.data && <QueryFallback query={query} />}
        <StaffGroup
          label={t('staff.groups.admin')}
          members={staff.filter(({ active, role }) => active && role === 'admin')}
        />
        <StaffGroup
          label={t('staff.groups.assistant')}
          members={staff.filter(({ active, role }) => active && role === 'assistant')}
        />
        {isAdmin && (
          <StaffGroup
            label={t('staff.groups.deactivated')}
            members={staff.filter(({ active }) => !active)}
          />
        )}
        {staff.length === 1 && (
          <EmptyState
            subject="card"
            icon={UserRoundPlus}
            tone="teal"
            title={t('staff.empty.title')}
            message={t('staff.empty.message')}
            action={inviteAction}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
