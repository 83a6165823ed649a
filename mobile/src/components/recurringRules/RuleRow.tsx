import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecurringRuleRead } from '@/api/generated/api.schemas';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ROW_LAYOUT } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WrappingLine } from '@/components/ui/WrappingLine';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useFormat } from '@/i18n/useFormat';
import type { ClinicDate } from '@/utils/clinicTime';
import { getSignedAmount } from '@/utils/money';
import type { RuleStatus } from '@/utils/recurringRules';

import { useScheduleFormat } from './useScheduleFormat';

const STATUS_ICONS = {
  active: { icon: Repeat, tone: 'violet' },
  paused: { icon: Pause, tone: 'amber' },
  ended: { icon: CalendarCheck, tone: 'slate' },
} as const;

export interface RuleRowProps {
  rule: RecurringRuleRead;
  status: RuleStatus;
}

export function RuleRow({ rule, status }: RuleRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { today } = useClinicTime();
  const formatSchedule = useScheduleFormat();
  const typeColor = rule.type === 'income' ? 'green' : 'red';

  function formatDueDate(date: ClinicDate): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
  }

  function describeProgress(): string {
    if (rule.next_date !== null) {
      return t('recurringRules.nextDate', { date: formatDueDate(rule.next_date) });
    }
    if (status === 'ended' && rule.end_date !== null) {
      return t('recurringRules.endedOn', { date: formatDueDate(rule.end_date) });
    }
    return t('recurringRules.paused');
  }

  return (
    <Touchable {...ROW_LAYOUT} onPress={() => router.navigate(`/recurring-rules/${rule.id}/edit`)}>
      <IconCircle {...STATUS_ICONS[status]} />
      <YStack flex={1} gap={1}>
        <WrappingLine>
          <XStack alignItems="center" gap="xs" flexShrink={1}>
            <Text weight="medium" numberOfLines={2} style={{ flexShrink: 1 }}>
              {rule.label}
            </Text>
            {rule.admin_only && (
              <YStack role="img" aria-label={t('common.adminOnly')}>
                <Icon icon={Lock} color="textSecondary" size={12} />
              </YStack>
            )}
          </XStack>
          <Text
            isTabular
            weight="semibold"
            color={status === 'active' ? typeColor : 'textSecondary'}
          >
            {formatMoney(getSignedAmount(rule), rule.currency, { showPlusSign: true })}
          </Text>
        </WrappingLine>
        <WrappingLine>
          <Text variant="caption" color="textSecondary">
            {formatSchedule(rule)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeProgress()}
          </Text>
        </WrappingLine>
      </YStack>
    </Touchable>
  );
}
