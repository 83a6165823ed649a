import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberRead } from '@/api/generated/api.schemas';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { confirmOnlineWrite } from '@/hooks/confirmOnlineWrite';
import { useDeleteMemberSessions } from '@/hooks/useAuthSessions';
import { useIsOnline } from '@/hooks/useIsOnline';

export interface SignOutMemberRowProps {
  member: MemberRead;
}

export function SignOutMemberRow({ member }: SignOutMemberRowProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deletion = useDeleteMemberSessions();
  const { id, name } = member;

  function confirmSignOut(): Promise<void> {
    return confirmOnlineWrite({
      title: t('security.member.title'),
      message: t('security.member.message', { name }),
      confirmLabel: t('security.member.confirm'),
      successMessage: t('security.member.signedOut', { name }),
      sendWrite: () => deletion.mutateAsync(id),
    });
  }

  return (
    <RowGroup>
      <Row
        title={t('security.member.signOut')}
        subtitle={t('security.member.hint')}
        subtitleLineCount={0}
        leading={<IconCircle icon={LogOut} tone="amber" />}
        disabled={!isOnline || deletion.isPending}
        onPress={confirmSignOut}
      />
    </RowGroup>
  );
}
