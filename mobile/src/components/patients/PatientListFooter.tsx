import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { PatientListResult } from '@/hooks/usePatientList';
import { usePalette } from '@/theme/usePalette';

export interface PatientListFooterProps {
  list: PatientListResult;
}

/** Says that the list may lack patients, and why. Renders nothing for a complete list. */
export function PatientListFooter({ list }: PatientListFooterProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { patients, status, hasData, query } = list;

  if (hasData && (status === 'offline' || status === 'failed')) {
    return (
      <YStack padding="lg">
        <Text variant="caption" color="textSecondary" align="center">
          {t(`patients.incomplete.${status}`)}
        </Text>
        {status === 'failed' && (
          <Button isCompact variant="text" label={t('common.tryAgain')} onPress={query.refetch} />
        )}
      </YStack>
    );
  }
  const isLoading = query.isFetchingNextPage || (status === 'loading' && patients.length > 0);
  return (
    isLoading && (
      <YStack padding="lg">
        <ActivityIndicator aria-label={t('common.loading')} color={palette.textSecondary} />
      </YStack>
    )
  );
}
