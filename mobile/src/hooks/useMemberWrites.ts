import type { UseMutationResult } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useTranslation } from 'react-i18next';

import { inviteMember, listMembers, retryInvitation, updateMember } from '@/api/generated/api';
import type { MemberCreate, MemberFields, MemberRead } from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';
import { showToast } from '@/stores/toast';
import { updateCachedList } from '@/sync/cachedLists';

import { useOnlineWrite } from './useOnlineWrite';

export interface InvitationResult {
  isMailSent: boolean;
}

function useInvitationWrite<Invitee extends Pick<MemberRead, 'id' | 'email'>>(
  sendWrite: (invitee: Invitee, options: AxiosRequestConfig) => Promise<unknown>,
): UseMutationResult<InvitationResult, Error, Invitee> {
  const { t } = useTranslation();
  return useOnlineWrite('member', async (invitee: Invitee, options) => {
    await sendWrite(invitee, options);
    // The server sends the mail after the commit, so only a later read has its outcome.
    const members = await fetchAllPages(listMembers);
    await updateCachedList('members', () => members);
    const isMailSent = !members.find(({ id }) => id === invitee.id)?.invitation_failed;
    if (isMailSent) {
      showToast({ message: t('staff.invite.sent', { email: invitee.email }) });
    }
    return { isMailSent };
  });
}

export function useInviteMember(): UseMutationResult<InvitationResult, Error, MemberCreate> {
  return useInvitationWrite(inviteMember);
}

export function useRetryInvitation(): UseMutationResult<InvitationResult, Error, MemberRead> {
  return useInvitationWrite(({ id }: MemberRead, options) => retryInvitation(id, options));
}

export function useUpdateMember(id: string): UseMutationResult<void, Error, MemberFields> {
  return useOnlineWrite('member', async (fields: MemberFields, options) => {
    await updateMember(id, fields, options);
    await updateCachedList<MemberRead>('members', (rows) =>
      rows.map((row) => (row.id === id ? { ...row, ...fields } : row)),
    );
  });
}
