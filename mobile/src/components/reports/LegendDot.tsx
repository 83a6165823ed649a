import { styled } from '@tamagui/core';

import { Circle } from '@/components/ui/IconCircle';

export const LegendDot = styled(Circle, { width: 8, height: 8 });
