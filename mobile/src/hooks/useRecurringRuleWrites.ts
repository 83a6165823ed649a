import type { UseMutationResult } from '@tanstack/react-query';

import { createRecurringRule, deleteRecurringRule, updateRecurringRule } from '@/api/generated/api';
import type {
  RecurringRuleCreate,
  RecurringRulePatch,
  RecurringRuleRead,
} from '@/api/generated/api.schemas';
import { updateCachedList } from '@/sync/cachedLists';

import { useOnlineWrite } from './useOnlineWrite';

export type RuleFields = Omit<RecurringRuleRead, 'id' | 'last_generated' | 'next_date'>;

async function cacheRule(rule: RecurringRuleRead): Promise<void> {
  // The response to a replayed write is empty. The refetch then brings the rule.
  if (rule) {
    await updateCachedList<RecurringRuleRead>('recurringRules', (rules) => [
      ...rules.filter(({ id }) => id !== rule.id),
      rule,
    ]);
  }
}

export function useCreateRule(): UseMutationResult<void, Error, RecurringRuleCreate> {
  return useOnlineWrite('recurring_rule', async (rule: RecurringRuleCreate, options) =>
    cacheRule(await createRecurringRule(rule, options)),
  );
}

export function useUpdateRule(ruleId: string): UseMutationResult<void, Error, RecurringRulePatch> {
  return useOnlineWrite('recurring_rule', async (patch: RecurringRulePatch, options) =>
    cacheRule(await updateRecurringRule(ruleId, patch, options)),
  );
}

export function useDeleteRule(): UseMutationResult<void, Error, string> {
  return useOnlineWrite('recurring_rule', async (ruleId: string, options) => {
    await deleteRecurringRule(ruleId, options);
    await updateCachedList<RecurringRuleRead>('recurringRules', (rules) =>
      rules.filter(({ id }) => id !== ruleId),
    );
  });
}
