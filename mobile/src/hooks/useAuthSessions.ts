import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { deleteMemberSessions, deleteSession, listSessions } from '@/api/generated/api';
import type { AuthSessionRead } from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';

import { useOnlineWrite } from './useOnlineWrite';

export function useAuthSessions(): UseQueryResult<AuthSessionRead[]> {
  // No live event announces a sign-in on another device.
  return useQuery({
    queryKey: ['sessions'],
    queryFn: () => fetchAllPages(listSessions),
    staleTime: 0,
  });
}

export function useDeleteAuthSession(): UseMutationResult<void, Error, string> {
  return useOnlineWrite('auth_session', deleteSession);
}

export function useDeleteMemberSessions(): UseMutationResult<void, Error, string> {
  return useOnlineWrite('auth_session', deleteMemberSessions);
}
