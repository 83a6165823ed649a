import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldMinus from 'lucide-react-native/icons/shield-minus';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { LabeledGroup } from '@/components/ui/Section';
import { confirmOnlineWrite } from '@/hooks/confirmOnlineWrite';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { useUpdateMember } from '@/hooks/useMemberWrites';
import { isLastActiveAdmin, type StaffMember } from '@/utils/staff';

const ACTIONS = {
  promote: { icon: ShieldCheck, tone: 'violet', fields: { role: 'admin' } },
  demote: { icon: ShieldMinus, tone: 'slate', fields: { role: 'assistant' } },
  deactivate: { icon: UserRoundX, tone: 'red', fields: { active: false } },
  reactivate: { icon: UserRoundCheck, tone: 'green', fields: { active: true } },
} as const;

type MemberAction = keyof typeof ACTIONS;

function listActions({ active, role }: StaffMember): MemberAction[] {
  if (!active) {
    return ['reactivate'];
  }
  return [role === 'admin' ? 'demote' : 'promote', 'deactivate'];
}

export interface MemberActionsProps {
  member: StaffMember;
}

export function MemberActions({ member }: MemberActionsProps): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const isOnline = useIsOnline();
  const isLastAdmin = isLastActiveAdmin(member, useMembers().data ?? []);
  const update = useUpdateMember(member.id);

  function isAvailable(action: MemberAction): boolean {
    const isAllowedByClinicStatus = !me.isReadOnly || action === 'deactivate';
    return isAllowedByClinicStatus && isOnline && !isLastAdmin && !update.isPending;
  }

  function confirmAction(action: MemberAction): Promise<void> {
    const values = {
      name: member.name,
      role: t(`common.roles.${member.role}`),
      context: member.id === me.member.id ? 'self' : undefined,
    };
    return confirmOnlineWrite({
      title: t(`staff.actions.${action}.title`, values),
      message: t(`staff.actions.${action}.message`, values),
      confirmLabel: t(`staff.actions.${action}.label`),
      isDestructive: action === 'deactivate',
      successMessage: t(`staff.actions.${action}.done`, { name: member.name }),
      sendWrite: () => update.mutateAsync(ACTIONS[action].fields),
    });
  }

  return (
    <LabeledGroup
      label={t('staff.access')}
      footnote={isLastAdmin ? t('staff.lastAdmin') : undefined}
    >
      <RowGroup>
        {listActions(member).map((action) => (
          <Row
            key={action}
            title={t(`staff.actions.${action}.label`)}
            titleColor={action === 'deactivate' ? 'red' : 'text'}
            subtitle={t(`staff.actions.${action}.description`)}
            subtitleLineCount={0}
            leading={<IconCircle icon={ACTIONS[action].icon} tone={ACTIONS[action].tone} />}
            disabled={!isAvailable(action)}
            onPress={() => confirmAction(action)}
          />
        ))}
      </RowGroup>
    </LabeledGroup>
  );
}
