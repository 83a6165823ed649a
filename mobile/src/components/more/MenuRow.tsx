import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconCircle } from '@/components/ui/IconCircle';
import { Row, type RowProps } from '@/components/ui/Row';
import type { Tone } from '@/theme/colors';

export interface MenuRowProps extends Pick<RowProps, 'title' | 'value' | 'onPress'> {
  icon: LucideIcon;
  tone: Tone;
}

export function MenuRow({ icon, tone, ...props }: MenuRowProps): ReactNode {
  return <Row {...props} leading={<IconCircle icon={icon} tone={tone} size={32} />} hasChevron />;
}
