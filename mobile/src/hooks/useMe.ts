import type { MeRead } from '@/api/generated/api.schemas';
import { selectMe, useSessionStore } from '@/stores/session';

export interface Me extends MeRead {
  isAdmin: boolean;
  isReadOnly: boolean;
}

/** The signed-in member and their clinic. Always available, offline too. */
export function useMe(): Me {
  const me = useSessionStore(selectMe);
  return {
    ...me,
    isAdmin: me.member.role === 'admin',
    isReadOnly: me.clinic.status === 'read_only',
  };
}
