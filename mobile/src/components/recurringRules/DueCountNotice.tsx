import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

import { type ScheduleFormProps, useSchedulePreview } from './useSchedulePreview';

/** Says how many transactions saving adds at once. Over the limit, the start date has an error. */
export function DueCountNotice(props: ScheduleFormProps): ReactNode {
  const { t } = useTranslation();
  const isActive = useWatch({ control: props.control, name: 'active' });
  const { data, isPaused } = useSchedulePreview(props);
  const { due_count: dueCount = 0, max_due_count: maxDueCount = 0 } = data ?? {};
  if (!isActive || isPaused || dueCount === 0 || dueCount > maxDueCount) {
    return null;
  }
  return (
    <Text aria-live="polite" variant="caption" weight="semibold" color="amber" align="center">
      {t('recurringRules.preview.dueCount', { count: dueCount })}
    </Text>
  );
}
