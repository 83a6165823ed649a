import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listMembers } from '@/api/generated/api';
import type { MemberRead } from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';
import { getFirstName } from '@/utils/names';

import { useMe } from './useMe';

export function useMembers(): UseQueryResult<MemberRead[]> {
  return useQuery({ queryKey: ['members'], queryFn: () => fetchAllPages(listMembers) });
}

/** Each function takes a record's author. Null is a job, shown as "Automatic". */
export interface MemberNames {
  getMemberName: (memberId: string | null) => string;
  /** "by Elif" */
  getByline: (memberId: string | null) => string;
}

export function useMemberNames(): MemberNames {
  const { t } = useTranslation();
  const members = [useMe().member, ...(useMembers().data ?? [])];

  function getMemberName(memberId: string | null): string {
    if (memberId === null) {
      return t('common.automatic');
    }
    const member = members.find(({ id }) => id === memberId);
    return member ? (member.name ?? t('common.formerMember')) : t('common.teamMember');
  }

  function getByline(memberId: string | null): string {
    const name = members.find(({ id }) => id === memberId)?.name;
    return name ? t('common.byline', { name: getFirstName(name) }) : getMemberName(memberId);
  }

  return { getMemberName, getByline };
}
