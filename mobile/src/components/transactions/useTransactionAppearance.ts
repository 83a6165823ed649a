import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Repeat from 'lucide-react-native/icons/repeat';

import type { TransactionRead } from '@/api/generated/api.schemas';
import { SHORTCUT_ICONS } from '@/components/shortcuts/shortcutIcons';
import { useShortcut } from '@/hooks/useShortcuts';
import type { Tone } from '@/theme/colors';

export const TYPE_APPEARANCES = {
  income: { icon: ArrowDownLeft, tone: 'green' },
  expense: { icon: ArrowUpRight, tone: 'red' },
} as const;

type AppearanceFields = Pick<TransactionRead, 'type' | 'shortcut_id'> &
  Partial<Pick<TransactionRead, 'created_by'>>;

/** The icon and tone of a transaction: its shortcut's, or else one for its origin or type. */
export function useTransactionAppearance(transaction: AppearanceFields): {
  icon: LucideIcon;
  tone: Tone;
} {
  const shortcut = useShortcut(transaction.shortcut_id);
  if (shortcut) {
    return { icon: SHORTCUT_ICONS[shortcut.icon], tone: shortcut.color };
  }
  if (transaction.created_by === null) {
    return { icon: Repeat, tone: 'violet' };
  }
  return TYPE_APPEARANCES[transaction.type];
}
