import { XStack, YStack } from '@tamagui/stacks';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import {
  getAppointmentAppearance,
  STATUS_APPEARANCES,
} from '@/components/appointments/appointmentAppearance';
import { useAppointmentFormat } from '@/components/appointments/useAppointmentFormat';
import { AttachmentIndicators } from '@/components/common/AttachmentIndicators';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Appointment } from '@/sync/schedule';
import { occupiesTime } from '@/utils/appointments';
import type { TimelineBlock } from '@/utils/calendarLayout';
import { getFirstName, getInitials } from '@/utils/names';

/** The block width that each level of detail needs. */
const MIN_WIDTHS = {
  initials: 20,
  firstName: 34,
  startTime: 60,
  timeRange: 84,
  subtitle: 200,
  syncBadge: 260,
};
/** A block of this length has room for a second title line and for the note. */
const TALL_BLOCK_MINUTES = 60;

export interface BlockContentProps {
  block: TimelineBlock<Appointment>;
  width: number;
}

function getTitleStyle(appointment: Appointment): TextStyle {
  return { flexShrink: 1, textDecorationLine: occupiesTime(appointment) ? 'none' : 'line-through' };
}

function shortenTitle(title: string, width: number): string {
  if (width >= MIN_WIDTHS.firstName) {
    return getFirstName(title);
  }
  return getInitials(width >= MIN_WIDTHS.initials ? title : getFirstName(title));
}

/** The most important icon comes first, because a narrow block clips the rest. */
function BlockIcons({ block: { appointment, overlapCount }, width }: BlockContentProps): ReactNode {
  const { kind, status, syncStatus } = appointment;
  const { icon, tone } = getAppointmentAppearance(appointment);
  const size = width < MIN_WIDTHS.timeRange ? 11 : 13;
  const isFullWidth = width >= MIN_WIDTHS.subtitle;
  const hasSyncIcon = width < MIN_WIDTHS.syncBadge;
  return (
    <>
      {hasSyncIcon && syncStatus === 'rejected' && (
        <Icon icon={CircleAlert} color="red" size={size} />
      )}
      {overlapCount > 0 && <Icon icon={TriangleAlert} color={tone} size={size} />}
      {hasSyncIcon && syncStatus === 'pending' && (
        <Icon icon={RefreshCw} color="amber" size={size} />
      )}
      {status !== 'scheduled' && (
        <Icon icon={STATUS_APPEARANCES[status].icon} color={tone} size={size} />
      )}
      {kind === 'surgery' && (isFullWidth || overlapCount === 0) && (
        <Icon icon={icon} color={tone} size={size} />
      )}
    </>
  );
}

function NarrowContent(props: BlockContentProps): ReactNode {
  const { appointment } = props.block;
  const { formatTitle, formatStartTime } = useAppointmentFormat();
  const hasName = props.width >= MIN_WIDTHS.firstName;
  const hasTime = props.width >= MIN_WIDTHS.startTime;
  const { tone } = getAppointmentAppearance(appointment);
  const alignment = hasName ? 'flex-start' : 'center';
  return (
    <YStack margin={hasTime ? 3 : 0} paddingTop={2} paddingLeft={hasName ? 3 : 0}>
      <Text
        variant="label"
        weight="semibold"
        color={tone}
        align={hasName ? 'left' : 'center'}
        numberOfLines={1}
        ellipsizeMode="clip"
        maxFontSizeMultiplier={1.2}
        style={[getTitleStyle(appointment), { letterSpacing: -0.3 }]}
      >
        {shortenTitle(formatTitle(appointment), props.width)}
      </Text>
      <XStack flexWrap="wrap" alignItems="center" justifyContent={alignment} gap={3}>
        <BlockIcons {...props} />
        {hasTime && (
          <Text variant="label" color={tone}>
            {formatStartTime(appointment)}
          </Text>
        )}
      </XStack>
    </YStack>
  );
}

function WideContent(props: BlockContentProps): ReactNode {
  const { formatTitle, formatSubtitle, formatTimeRange } = useAppointmentFormat();
  const { appointment, startMinute, endMinute } = props.block;
  const { note, syncStatus } = appointment;
  const { tone } = getAppointmentAppearance(appointment);
  const isFullWidth = props.width >= MIN_WIDTHS.subtitle;
  const isTall = endMinute - startMinute >= TALL_BLOCK_MINUTES;
  const showsNote = Boolean(note) && isTall;

  return (
    <YStack paddingTop={6} paddingLeft={isFullWidth ? 10 : 7} paddingRight={isFullWidth ? 8 : 3}>
      <XStack alignItems="flex-start" gap="xs">
        <BlockIcons {...props} />
        <Text
          flex={1}
          variant="caption"
          weight="semibold"
          color={tone}
          numberOfLines={isTall ? 2 : 1}
          style={[getTitleStyle(appointment), { marginTop: -2.5 }]}
        >
          {formatTitle(appointment)}
        </Text>
        {isFullWidth && (
          <AttachmentIndicators record={appointment} hasNote={Boolean(note) && !showsNote} />
        )}
        {props.width >= MIN_WIDTHS.syncBadge && syncStatus && (
          <YStack marginBottom={-5}>
            <SyncBadge status={syncStatus} />
          </YStack>
        )}
      </XStack>
      <Text variant="label" color={tone} numberOfLines={1}>
        {isFullWidth ? formatSubtitle(appointment) : formatTimeRange(appointment)}
      </Text>
      {showsNote && (
        <Text variant="label" weight="regular" numberOfLines={2} style={{ marginTop: 6 }}>
          {note}
        </Text>
      )}
    </YStack>
  );
}

/** As much of an appointment as fits in width. */
export function BlockContent(props: BlockContentProps): ReactNode {
  return props.width < MIN_WIDTHS.timeRange ? (
    <NarrowContent {...props} />
  ) : (
    <WideContent {...props} />
  );
}
