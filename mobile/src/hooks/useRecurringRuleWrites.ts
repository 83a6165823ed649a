import type { UseMutationResult } from '@tanstack/react-query';

import { createRecurringRule, deleteRecurringRule, updateRecurringRule } from '@/api/generated/api';
import type {
  RecurringRuleCreate,
  RecurringRulePatch,
  RecurringRuleRead,
} from '@/api/generated/api.schemas';
import { cacheStoredRow, removeCachedRow } from '@/sync/cachedLists';

import { useOnlineWrite } from './useOnlineWrite';

export type EditableRuleFields = Omit<RecurringRuleRead, 'id' | 'last_generated' | 'next_date'>;

export function useCreateRule(): UseMutationResult<void, Error, RecurringRuleCreate> {
  return useOnlineWrite('recurring_rule', async (rule: RecurringRuleCreate, options) =>
    cacheStoredRow('recurringRules', await createRecurringRule(rule, options)),
  );
}

export function useUpdateRule(ruleId: string): UseMutationResult<void, Error, RecurringRulePatch> {
  return useOnlineWrite('recurring_rule', async (patch: RecurringRulePatch, options) =>
    cacheStoredRow('recurringRules', await updateRecurringRule(ruleId, patch, options)),
  );
}

export function useDeleteRule(): UseMutationResult<void, Error, string> {
  return useOnlineWrite('recurring_rule', async (ruleId: string, options) => {
    await deleteRecurringRule(ruleId, options);
    await removeCachedRow('recurringRules', ruleId);
  });
}
