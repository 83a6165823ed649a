import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export interface AuthStepProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function AuthStep({ title, message, children }: AuthStepProps): ReactNode {
  return (
    <Screen>
      <StackHeader />
      <FormScrollView>
        <YStack gap="lg" paddingHorizontal="sm">
          <YStack gap="sm" marginVertical="sm">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </YStack>
          {children}
        </YStack>
      </FormScrollView>
    </Screen>
  );
}
