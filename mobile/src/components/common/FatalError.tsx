import { YStack } from '@tamagui/stacks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export interface FatalErrorProps {
  onRetry: () => void;
}

export function FatalError({ onRetry }: FatalErrorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <YStack flex={1} justifyContent="center" padding="lg">
        <EmptyState
          subject="list"
          icon={TriangleAlert}
          tone="red"
          title={t('errors.fatal.title')}
          message={t('errors.fatal.message')}
          action={{ label: t('common.tryAgain'), onPress: onRetry }}
        />
      </YStack>
    </Screen>
  );
}
