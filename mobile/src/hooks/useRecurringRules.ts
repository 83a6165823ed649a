import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listRecurringRules } from '@/api/generated/api';
import type { RecurringRuleRead } from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';

import { useMe } from './useMe';

/** The query is disabled for assistants, whom the server refuses. */
export function useRecurringRules(): UseQueryResult<RecurringRuleRead[]> {
  const { isAdmin } = useMe();
  return useQuery({
    queryKey: ['recurringRules', 'all'],
    queryFn: () => fetchAllPages(listRecurringRules),
    enabled: isAdmin,
  });
}
