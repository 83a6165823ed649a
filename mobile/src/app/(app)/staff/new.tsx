import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorResponse } from '@/api/errors';
import { AdminFormScreen } from '@/components/common/AdminFormScreen';
import { AssistantPermissions } from '@/components/staff/AssistantPermissions';
import { InvitationFields, type InvitationValues } from '@/components/staff/InvitationFields';
import { closeScreen } from '@/components/ui/navigation';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { useInviteMember } from '@/hooks/useMemberWrites';

export default function InviteMemberScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useMe().member;
  const { data: members = [] } = useMembers();
  const [id] = useState(randomUUID);
  const [isMailSent, setIsMailSent] = useState(false);
  const invitation = useInviteMember();
  const form = useForm<InvitationValues>({ defaultValues: { name: '', email: '', locale } });

  function describeEmailInUse(email: string): string {
    const owner = members.find((member) => member.email === email.toLowerCase());
    return owner && !owner.active
      ? t('staff.invite.emailOfDeactivatedMember', { name: owner.name })
      : t('errors.codes.email_in_use');
  }

  async function sendInvitation(values: InvitationValues): Promise<boolean> {
    const invitee = { ...values, id, name: values.name.trim(), email: values.email.trim() };
    try {
      const result = await invitation.mutateAsync(invitee);
      setIsMailSent(result.isMailSent);
      return true;
    } catch (error) {
      const response = getErrorResponse(error);
      if (response?.field !== 'email') {
        throw error;
      }
      const isInUse = response.code === 'email_in_use';
      const message = isInUse ? describeEmailInUse(invitee.email) : t('errors.invalidEmail');
      form.setError('email', { message }, { shouldFocus: true });
      return false;
    }
  }

  return (
    <AdminFormScreen
      form={form}
      title={t('staff.invite.title')}
      submitLabel={t('staff.invite.submit')}
      onSave={sendInvitation}
      // The member's screen explains a failed mail and offers to send it again.
      onSaved={isMailSent ? closeScreen : () => router.replace(`/staff/${id}`)}
    >
      <InvitationFields form={form} />
      <AssistantPermissions />
    </AdminFormScreen>
  );
}
