import { XStack } from '@tamagui/stacks';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RulePreview } from '@/api/generated/api.schemas';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import type { ClinicDate } from '@/utils/clinicTime';

const TILE_HEIGHT = 56;

export interface NextDatesProps {
  query: UseQueryResult<RulePreview>;
}

function DateTile({ date }: { date: ClinicDate }): ReactNode {
  const { formatDate } = useFormat();
  return (
    <Card
      accessible
      flex={1}
      minHeight={TILE_HEIGHT}
      alignItems="center"
      justifyContent="center"
      padding="xs"
      borderRadius="control"
      backgroundColor="violetTint"
    >
      <Text weight="semibold" color="violet">
        {formatDate(date, 'dayMonth')}
      </Text>
      <Text variant="label" color="violet">
        {date.slice(0, 4)} · {formatDate(date, 'shortWeekday')}
      </Text>
    </Card>
  );
}

export function NextDates({ query }: NextDatesProps): ReactNode {
  const { t } = useTranslation();
  if (query.isError || query.isPaused) {
    return <Text color="textSecondary">{t('recurringRules.preview.unavailable')}</Text>;
  }
  if (!query.data) {
    return <Skeleton height={TILE_HEIGHT} borderRadius="control" />;
  }
  if (query.data.next_dates.length === 0) {
    return <Text color="textSecondary">{t('recurringRules.preview.none')}</Text>;
  }
  return (
    <XStack gap="sm">
      {query.data.next_dates.map((date) => (
        <DateTile key={date} date={date} />
      ))}
    </XStack>
  );
}
