import { getDate } from 'date-fns/getDate';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { setYear } from 'date-fns/setYear';

import type { Frequency, RecurringRuleRead } from '@/api/generated/api.schemas';

import { type ClinicDate, toEpochMs } from './clinicTime';

const RULE_STATUSES = ['active', 'paused', 'ended'] as const;
const MAX_DAY_COUNTS = { weekly: 7, monthly: 31 };
const LEAP_YEAR = 2000;

export type RuleStatus = (typeof RULE_STATUSES)[number];

export type Schedule = Pick<RecurringRuleRead, 'frequency' | 'day_of_period' | 'start_date'>;

export interface RuleGroup {
  status: RuleStatus;
  rules: RecurringRuleRead[];
}

function getRuleStatus(rule: RecurringRuleRead, today: ClinicDate): RuleStatus {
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

/** Return the last day_of_period that a period of schedule can have: 29 for a yearly February. */
export function getMaxDayOfPeriod({ frequency, start_date: startDate }: Schedule): number {
  return frequency === 'yearly'
    ? getDaysInMonth(setYear(parseISO(startDate), LEAP_YEAR))
    : MAX_DAY_COUNTS[frequency];
}
