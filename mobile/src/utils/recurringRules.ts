import { getDate } from 'date-fns/getDate';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import type { Frequency, RecurringRuleRead } from '@/api/generated/api.schemas';

import { type ClinicDate, toEpochMs } from './clinicTime';

const RULE_STATUSES = ['active', 'paused', 'ended'] as const;

export type RuleStatus = (typeof RULE_STATUSES)[number];

export interface RuleGroup {
  status: RuleStatus;
  rules: RecurringRuleRead[];
}

export function getRuleStatus(rule: RecurringRuleRead, today: ClinicDate): RuleStatus {
  if (rule.next_date !== null) {
    return 'active';
  }
  const isPastEndDate = rule.end_date !== null && rule.end_date < today;
  return rule.active || isPastEndDate ? 'ended' : 'paused';
}

/** Return the non-empty groups, each with the rule that is due soonest first. */
export function groupRulesByStatus(rules: RecurringRuleRead[], today: ClinicDate): RuleGroup[] {
  const sortedRules = [...rules].sort(
    (left, right) => toEpochMs(left.next_date ?? 0) - toEpochMs(right.next_date ?? 0),
  );
  return RULE_STATUSES.map((status) => ({
    status,
    rules: sortedRules.filter((rule) => getRuleStatus(rule, today) === status),
  })).filter((group) => group.rules.length > 0);
}

/** Return the day_of_period with which a rule is due on date. */
export function getDayOfPeriod(date: ClinicDate, frequency: Frequency): number {
  return frequency === 'weekly' ? getISODay(parseISO(date)) : getDate(parseISO(date));
}
