import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/api/errors';
import type { ActivityEventRead } from '@/api/generated/api.schemas';
import { listValueChanges } from '@/components/activity/describeChanges';
import { getActorName, isRestore } from '@/components/activity/describeEvent';
import { MemberAvatar } from '@/components/common/MemberAvatar';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { ROW_LAYOUT } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useRecordHistory } from '@/hooks/useActivityEvents';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useFormat } from '@/i18n/useFormat';

function getHistoryAction(event: ActivityEventRead) {
  if (event.entity === 'photo') {
    return event.action === 'delete' ? 'removePhoto' : 'addPhoto';
  }
  return isRestore(event) ? 'restore' : event.action;
}

function HistoryRow({ event }: { event: ActivityEventRead }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { timeZone, formatTimestamp } = useClinicTime();
  const changes = listValueChanges(event, { t, locale, timeZone });
  return (
    <XStack {...ROW_LAYOUT} alignItems="flex-start">
      <YStack paddingTop={3}>
        <MemberAvatar memberId={event.actor_id} name={event.actor_name} size={32} />
      </YStack>
      <YStack flex={1} gap={1}>
        {changes.length === 0 && (
          <Text weight="medium">{t(`transactions.history.${getHistoryAction(event)}`)}</Text>
        )}
        <YStack gap={6}>
          {changes.map(({ label, oldText, newText }) => (
            <Text key={label} selectable weight="medium">
              {label} <Text color="textSecondary">{`${oldText}\u00A0→`}</Text> {newText}
            </Text>
          ))}
        </YStack>
        <Text variant="caption" color="textSecondary">
          {`${getActorName(event, t)} · ${formatTimestamp(event.at)}`}
        </Text>
      </YStack>
    </XStack>
  );
}

export interface TransactionHistoryProps {
  transactionId: string;
}

function HistoryRows({ transactionId }: TransactionHistoryProps): ReactNode {
  const { t } = useTranslation();
  const { data: events = [], error, isLoading, refetch } = useRecordHistory(transactionId);
  if (events.length > 0) {
    return (
      <RowGroup>
        {events.map((event) => (
          <HistoryRow key={event.id} event={event} />
        ))}
      </RowGroup>
    );
  }
  if (isLoading) {
    return <SkeletonRows rowCount={1} />;
  }
  return (
    <Card gap="sm">
      <Text variant="caption" color="textSecondary">
        {error ? translateError(error) : t('transactions.history.unavailable')}
      </Text>
      {error && (
        <Button isCompact variant="secondary" label={t('common.tryAgain')} onPress={refetch} />
      )}
    </Card>
  );
}

export function TransactionHistory(props: TransactionHistoryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('transactions.history.title')}>
      <HistoryRows {...props} />
    </Section>
  );
}
