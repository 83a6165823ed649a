import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import Eye from 'lucide-react-native/icons/eye';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Microscope from 'lucide-react-native/icons/microscope';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scissors from 'lucide-react-native/icons/scissors';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';
import Wrench from 'lucide-react-native/icons/wrench';

import type { ShortcutIcon } from '@/api/generated/api.schemas';

export const SHORTCUT_ICONS: Record<ShortcutIcon, LucideIcon> = {
  stethoscope: Stethoscope,
  scissors: Scissors,
  syringe: Syringe,
  sparkles: Sparkles,
  pill: Pill,
  heart: HeartPulse,
  smile: Smile,
  eye: Eye,
  bandage: Bandage,
  microscope: Microscope,
  package: Package,
  plane: Plane,
  car: Car,
  bed: BedDouble,
  coffee: Coffee,
  wrench: Wrench,
  megaphone: Megaphone,
  receipt: ReceiptText,
};
