import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listRecurringRules, previewRecurringRule } from '@/api/generated/api';
import type {
  PreviewRecurringRuleParams,
  RecurringRuleRead,
  RulePreview,
} from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';

import { useMe } from './useMe';

/** The query is disabled for assistants, whom the server refuses. */
export function useRecurringRules(): UseQueryResult<RecurringRuleRead[]> {
  const { isAdmin } = useMe();
  return useQuery({
    queryKey: ['recurringRules'],
    queryFn: () => fetchAllPages(listRecurringRules),
    enabled: isAdmin,
  });
}

/** What saving a schedule would generate. The previous result stays while a new one loads. */
export function useRulePreview(params: PreviewRecurringRuleParams): UseQueryResult<RulePreview> {
  return useQuery({
    queryKey: ['recurringRules', 'preview', params],
    queryFn: () => previewRecurringRule(params),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
}
