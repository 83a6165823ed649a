import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { LabeledGroup } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import type { StaffMember } from '@/utils/staff';

import { MemberStatusBadge } from './MemberStatus';

function StaffRow({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const nameProps = {
    title: member.name,
    leading: <Avatar name={member.name} />,
    value: member.id === me.member.id ? t('staff.you') : undefined,
  };
  if (!me.isAdmin) {
    return <Row {...nameProps} />;
  }
  return (
    <Row
      {...nameProps}
      subtitle={
        <YStack gap="xs">
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {member.email}
          </Text>
          <MemberStatusBadge member={member} />
        </YStack>
      }
      hasChevron
      onPress={() => router.navigate(`/staff/${member.id}`)}
    />
  );
}

export interface StaffGroupProps {
  label: string;
  members: StaffMember[];
}

/** Renders nothing if members is empty. An assistant sees only the names. */
export function StaffGroup({ label, members }: StaffGroupProps): ReactNode {
  return (
    members.length > 0 && (
      <LabeledGroup label={label}>
        <RowGroup>
          {members.map((member) => (
            <StaffRow key={member.id} member={member} />
          ))}
        </RowGroup>
      </LabeledGroup>
    )
  );
}
