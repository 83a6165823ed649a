import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityEventRead } from '@/api/generated/api.schemas';
import { MemberAvatar } from '@/components/common/MemberAvatar';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Circle } from '@/components/ui/IconCircle';
import { ROW_LAYOUT, ROW_TEXT_INSET } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMe } from '@/hooks/useMe';
import { useRestoreTransaction } from '@/hooks/useTransactionDeletion';
import { useFormat } from '@/i18n/useFormat';

import { describeChanges } from './describeChanges';
import { describeAction, getActorName, listRecordDetails } from './describeEvent';
import { getEventAppearance, getRecordPath } from './eventRecords';

const LAYOUT = { ...ROW_LAYOUT, alignItems: 'flex-start' } as const;

export interface ActivityRowProps {
  event: ActivityEventRead;
}

function EventAvatar({ event }: ActivityRowProps): ReactNode {
  const { icon, tone } = getEventAppearance(event);
  return (
    <YStack position="relative">
      <MemberAvatar memberId={event.actor_id} name={event.actor_name} />
      <Circle
        position="absolute"
        right={-6}
        bottom={-6}
        width={22}
        height={22}
        borderWidth={2}
        borderColor="card"
        backgroundColor={tone}
      >
        <Icon icon={icon} color="onPrimary" size={11} />
      </Circle>
    </YStack>
  );
}

function RestoreChip({ transactionId }: { transactionId: string }): ReactNode {
  const { t } = useTranslation();
  const { startRestore, canRestore, isRestoring } = useRestoreTransaction(transactionId);
  return (
    <XStack marginTop={-8} paddingLeft={ROW_TEXT_INSET} paddingBottom="sm">
      <Chip
        isSelected
        icon={Undo2}
        label={t('activity.restore')}
        disabled={!canRestore || isRestoring}
        onPress={startRestore}
      />
    </XStack>
  );
}

export function ActivityRow({ event }: ActivityRowProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { timeZone, formatTime } = useClinicTime();
  const { isAdmin } = useMe();
  const context = { t, locale, timeZone };
  const details = [
    listRecordDetails(event, context).join(' · '),
    ...describeChanges(event, context),
  ];
  const path = getRecordPath(event, isAdmin);
  const isRestorable =
    event.entity === 'transaction' && event.action === 'delete' && event.is_record_deleted;

  const content = (
    <>
      <EventAvatar event={event} />
      <YStack flex={1} gap={2} alignSelf="center">
        <XStack alignItems="baseline" gap="sm">
          <Text flex={1}>
            <Text weight="semibold">{getActorName(event, t)}</Text> {describeAction(event, context)}
          </Text>
          <Text isTabular variant="caption" color="textSecondary">
            {formatTime(event.at)}
          </Text>
        </XStack>
        {details.filter(Boolean).map((line) => (
          <Text key={line} variant="caption" color="textSecondary" numberOfLines={2}>
            {line}
          </Text>
        ))}
      </YStack>
    </>
  );
  return (
    <>
      {path === undefined ? (
        <XStack {...LAYOUT}>{content}</XStack>
      ) : (
        <Touchable {...LAYOUT} onPress={() => router.navigate(path)}>
          {content}
        </Touchable>
      )}
      {isAdmin && isRestorable && <RestoreChip key={event.id} transactionId={event.entity_id} />}
    </>
  );
}
