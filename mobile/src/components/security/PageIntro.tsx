import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Illustration, type IllustrationProps } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';

export interface PageIntroProps extends IllustrationProps {
  title: string;
  message: string;
}

export function PageIntro({ title, message, ...illustration }: PageIntroProps): ReactNode {
  return (
    <YStack alignItems="center" gap="sm" paddingHorizontal="lg" paddingBottom="sm">
      <Illustration {...illustration} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </YStack>
  );
}
