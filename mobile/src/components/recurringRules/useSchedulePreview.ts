import type { UseQueryResult } from '@tanstack/react-query';
import { type Control, useWatch } from 'react-hook-form';

import type { RulePreview } from '@/api/generated/api.schemas';
import { useRulePreview } from '@/hooks/useRecurringRules';
import type { EditableRuleFields } from '@/hooks/useRecurringRuleWrites';

export interface ScheduleFormProps {
  control: Control<EditableRuleFields>;
  /** The stored rule, whose frequency and start_date cannot be edited. */
  ruleId?: string;
}

/** What saving the form's current schedule would generate. */
export function useSchedulePreview({
  control,
  ruleId,
}: ScheduleFormProps): UseQueryResult<RulePreview> {
  const [frequency, day_of_period, start_date, end_date] = useWatch({
    control,
    name: ['frequency', 'day_of_period', 'start_date', 'end_date'],
  });
  return useRulePreview({ frequency, day_of_period, start_date, end_date, rule_id: ruleId });
}
