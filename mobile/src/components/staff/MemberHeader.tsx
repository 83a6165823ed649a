import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import type { StaffMember } from '@/utils/staff';

export interface MemberHeaderProps {
  member: StaffMember;
}

export function MemberHeader({ member }: MemberHeaderProps): ReactNode {
  return (
    <YStack gap={2} paddingVertical="sm">
      <XStack justifyContent="center" marginBottom="sm">
        <Avatar name={member.name} size={80} />
      </XStack>
      <Text role="heading" variant="heading" align="center">
        {member.name}
      </Text>
      <Text selectable color="textSecondary" align="center">
        {member.email}
      </Text>
    </YStack>
  );
}
