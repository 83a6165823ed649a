import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MoonStar from 'lucide-react-native/icons/moon-star';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Wallet from 'lucide-react-native/icons/wallet';

import type {
  NotificationRead,
  ScheduleChange,
  TransactionType,
} from '@/api/generated/api.schemas';
import type { IconCircleProps } from '@/components/ui/IconCircle';
import type { NotificationType } from '@/services/notifier';

export const TYPE_APPEARANCES: Record<NotificationType, IconCircleProps> = {
  new_transaction: { icon: Wallet, tone: 'green' },
  end_of_day: { icon: MoonStar, tone: 'violet' },
  schedule_change: { icon: CalendarClock, tone: 'blue' },
  reminders: { icon: AlarmClock, tone: 'amber' },
};

const TRANSACTION_APPEARANCES: Record<TransactionType, IconCircleProps> = {
  income: { icon: ArrowDownLeft, tone: 'green' },
  expense: { icon: ArrowUpRight, tone: 'red' },
};

const CHANGE_APPEARANCES: Record<ScheduleChange, IconCircleProps> = {
  created: { icon: CalendarPlus, tone: 'blue' },
  moved: { icon: CalendarClock, tone: 'blue' },
  updated: { icon: CalendarDays, tone: 'blue' },
  completed: { icon: CalendarCheck, tone: 'teal' },
  no_show: { icon: UserRoundX, tone: 'slate' },
  cancelled: { icon: CalendarX, tone: 'slate' },
  deleted: { icon: CalendarX, tone: 'slate' },
};

export function getNotificationAppearance(notification: NotificationRead): IconCircleProps {
  switch (notification.type) {
    case 'new_transaction':
      return TRANSACTION_APPEARANCES[notification.parameters.type];
    case 'schedule_change':
      return CHANGE_APPEARANCES[notification.parameters.change];
    default:
      return TYPE_APPEARANCES[notification.type];
  }
}
