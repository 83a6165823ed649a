import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Scissors from 'lucide-react-native/icons/scissors';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import type {
  AppointmentKind,
  AppointmentRead,
  AppointmentStatus,
} from '@/api/generated/api.schemas';
import type { Tone } from '@/theme/colors';
import { occupiesTime } from '@/utils/appointments';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

/** In display order. */
export const APPOINTMENT_KINDS: AppointmentKind[] = ['consultation', 'surgery'];

export const KIND_APPEARANCES: Record<AppointmentKind, Appearance> = {
  consultation: { icon: Stethoscope, tone: 'blue' },
  surgery: { icon: Scissors, tone: 'violet' },
};

export const STATUS_APPEARANCES: Record<AppointmentStatus, Appearance> = {
  scheduled: { icon: Clock, tone: 'blue' },
  completed: { icon: CircleCheck, tone: 'green' },
  no_show: { icon: UserRoundX, tone: 'red' },
  cancelled: { icon: Ban, tone: 'slate' },
};

/** The appearance of the kind, in gray if the appointment does not take place. */
export function getAppointmentAppearance(appointment: AppointmentRead): Appearance {
  const { icon, tone } = KIND_APPEARANCES[appointment.kind];
  return { icon, tone: occupiesTime(appointment) ? tone : 'slate' };
}
