import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ImageIcon from 'lucide-react-native/icons/image';
import Languages from 'lucide-react-native/icons/languages';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import type { Mutation } from '@/sync/mutation';

import { useRecordText } from './useRecordText';

const ENTITY_ICONS = {
  transaction: ReceiptText,
  patient: UserRound,
  appointment: CalendarDays,
  charge: HandCoins,
  photo: ImageIcon,
  profile: Languages,
};

export interface MutationRowProps {
  mutation: Mutation;
}

export function MutationRow({ mutation }: MutationRowProps): ReactNode {
  const { describeMutation } = useRecordText();
  const tone = mutation.status === 'rejected' ? 'red' : 'amber';
  return (
    <Row
      {...describeMutation(mutation)}
      leading={<IconCircle icon={ENTITY_ICONS[mutation.entity]} tone={tone} />}
    />
  );
}
