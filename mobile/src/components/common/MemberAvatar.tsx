import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { IconCircle } from '@/components/ui/IconCircle';

export interface MemberAvatarProps {
  /** Null for a job or the operator. */
  memberId: string | null;
  /** Null for a former member. */
  name: string | null;
  size?: number;
}

export function MemberAvatar({ memberId, name, size }: MemberAvatarProps): ReactNode {
  if (memberId === null) {
    return <IconCircle icon={Repeat} tone="violet" size={size} />;
  }
  if (name === null) {
    return <IconCircle icon={UserRound} tone="slate" size={size} />;
  }
  return <Avatar name={name} size={size} />;
}
