import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberRead } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui/Button';
import { useCanWriteOnline } from '@/hooks/useIsOnline';
import { type InvitationResult, useRetryInvitation } from '@/hooks/useMemberWrites';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import { showToast } from '@/stores/toast';

export interface RetryInvitationButtonProps {
  member: MemberRead;
}

export function RetryInvitationButton({ member }: RetryInvitationButtonProps): ReactNode {
  const { t } = useTranslation();
  const canWrite = useCanWriteOnline();
  const retry = useRetryInvitation();

  function reportFailure({ isMailSent }: InvitationResult): void {
    if (!isMailSent) {
      showToast({ message: t('errors.codes.mail_unavailable'), isError: true });
    }
  }

  return (
    <Button
      isCompact
      icon={Send}
      label={t('staff.invite.retry')}
      disabled={!canWrite}
      isLoading={retry.isPending}
      onPress={() => retry.mutateAsync(member).then(reportFailure, showErrorToast)}
    />
  );
}
