import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import Handshake from 'lucide-react-native/icons/handshake';
import Hospital from 'lucide-react-native/icons/hospital';
import ImageIcon from 'lucide-react-native/icons/image';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';

import type { ActivityEventRead, Entity } from '@/api/generated/api.schemas';
import { TYPE_APPEARANCES } from '@/components/transactions/useTransactionAppearance';
import type { Tone } from '@/theme/colors';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

export const ENTITY_APPEARANCES: Record<Entity, Appearance> = {
  transaction: { icon: ReceiptText, tone: 'green' },
  patient: { icon: UserRound, tone: 'blue' },
  appointment: { icon: CalendarDays, tone: 'violet' },
  charge: { icon: Handshake, tone: 'teal' },
  photo: { icon: ImageIcon, tone: 'pink' },
  shortcut: { icon: Zap, tone: 'amber' },
  recurring_rule: { icon: Repeat, tone: 'violet' },
  member: { icon: Users, tone: 'teal' },
  clinic: { icon: Hospital, tone: 'blue' },
  export: { icon: Download, tone: 'slate' },
};

export function getEventAppearance(event: ActivityEventRead): Appearance {
  if (event.action === 'delete') {
    return { icon: Trash, tone: 'slate' };
  }
  const type = event.new_values?.type;
  return event.entity === 'transaction' && type
    ? TYPE_APPEARANCES[type]
    : ENTITY_APPEARANCES[event.entity];
}

/** Return the route of the event's record, or undefined if the reader has no screen for it. */
export function getRecordPath(event: ActivityEventRead, isAdmin: boolean): string | undefined {
  const entity = event.owner_type ?? event.entity;
  const id = event.owner_id ?? event.entity_id;
  // A deleted transaction still has its screen.
  if (event.is_record_deleted && entity !== 'transaction') {
    return undefined;
  }
  const paths: Partial<Record<Entity, string>> = {
    transaction: `/transactions/${id}`,
    patient: `/patients/${id}`,
    appointment: `/appointments/${id}`,
    charge: `/charges/${id}`,
  };
  const adminPaths: Partial<Record<Entity, string>> = {
    shortcut: `/shortcuts/${id}/edit`,
    recurring_rule: `/recurring-rules/${id}/edit`,
    member: `/staff/${id}`,
    clinic: '/clinic/edit',
  };
  return paths[entity] ?? (isAdmin ? adminPaths[entity] : undefined);
}
