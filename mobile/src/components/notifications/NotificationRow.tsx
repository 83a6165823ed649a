import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EndOfDayTotals, NotificationRead } from '@/api/generated/api.schemas';
import { TotalsTable } from '@/components/today/TotalsTable';
import { Circle, IconCircle } from '@/components/ui/IconCircle';
import { ROW_LAYOUT } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClinicTime } from '@/hooks/useClinicTime';
import { openNotification } from '@/hooks/useNotifications';
import { describeNotification } from '@/i18n/notificationText';
import { getNotificationTarget } from '@/sync/notifications/content';
import { toMinorUnits } from '@/utils/money';
import type { CurrencyTotals } from '@/utils/totals';

import { getNotificationAppearance } from './notificationAppearance';

function parseTotals({ currency, income, expense, net }: EndOfDayTotals): CurrencyTotals {
  return {
    currency,
    income: toMinorUnits(income),
    expense: toMinorUnits(expense),
    net: toMinorUnits(net),
  };
}

export interface NotificationRowProps {
  notification: NotificationRead;
}

export function NotificationRow({ notification }: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone, formatTime } = useClinicTime();
  const { title, body } = describeNotification(notification, timeZone);
  const time = formatTime(notification.created_at);
  const isUnread = notification.read_at === null;
  const totals = notification.type === 'end_of_day' ? notification.totals.map(parseTotals) : [];
  const label = [isUnread && t('notifications.unread'), title, body, time].filter(Boolean);

  return (
    <Touchable
      aria-label={label.join(', ')}
      onPress={() => openNotification(getNotificationTarget(notification))}
    >
      <XStack {...ROW_LAYOUT}>
        <IconCircle {...getNotificationAppearance(notification)} />
        <YStack flex={1} gap={1}>
          <XStack alignItems="center" gap={6}>
            <Text flex={1} weight={isUnread ? 'semibold' : 'medium'}>
              {title}
            </Text>
            {isUnread && <Circle width={8} height={8} backgroundColor="primary" />}
            <Text isTabular variant="caption" color={isUnread ? 'primary' : 'textSecondary'}>
              {time}
            </Text>
          </XStack>
          {totals.length === 0 && (
            <Text variant="caption" color="textSecondary" numberOfLines={3}>
              {body}
            </Text>
          )}
        </YStack>
      </XStack>
      {totals.length > 0 && (
        <YStack marginTop={-10}>
          <TotalsTable totals={totals} />
        </YStack>
      )}
    </Touchable>
  );
}
