import { XStack, YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AppointmentRead } from '@/api/generated/api.schemas';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { DateField, TimeField } from '@/components/ui/DateTimeField';
import { useClinicTime } from '@/hooks/useClinicTime';
import {
  buildTimeRange,
  endsOnLaterDate,
  findTimeRangeError,
  getDurationMinutes,
  moveEnd,
  moveStart,
  type TimeRange,
} from '@/utils/appointmentTimes';
import { EARLIEST_DATE, toWallTime, type WallTime } from '@/utils/clinicTime';

import type { AppointmentFieldProps } from './appointmentValues';
import { OverlapBanner } from './OverlapBanner';
import { useAppointmentFormat } from './useAppointmentFormat';

const PRESET_DURATION_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240, 360, 480];

export interface TimeRangeFieldsProps extends AppointmentFieldProps {
  appointment: AppointmentRead;
}

export function TimeRangeFields({ control, appointment }: TimeRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone, formatDayHeading } = useClinicTime();
  const { formatDuration } = useAppointmentFormat();
  const {
    field: { value: range, onChange },
  } = useController({
    control,
    name: 'timeRange',
    rules: { validate: (value: TimeRange) => findTimeRangeError(value) === null },
  });
  const error = findTimeRangeError(range);
  const errorMessage = error ? t(`appointments.form.errors.${error}`) : undefined;
  const start = toWallTime(range.starts_at, timeZone);
  const end = {
    minuteOfDay: toWallTime(range.ends_at, timeZone).minuteOfDay,
    isNextDay: endsOnLaterDate(range, timeZone),
  };

  function changeStart(changes: Partial<WallTime>): void {
    onChange(moveStart(range, { ...start, ...changes }, timeZone));
  }

  function changeEnd(changes: Partial<typeof end>): void {
    onChange(moveEnd(range, { ...end, ...changes }, timeZone));
  }

  return (
    <>
      <DateField
        label={t('common.date')}
        value={start.date}
        minimumDate={EARLIEST_DATE}
        hint={formatDayHeading(start.date)}
        error={error === 'outOfRange' ? errorMessage : undefined}
        onChange={(date) => changeStart({ date })}
      />
      <YStack gap="sm">
        <XStack gap="md">
          <YStack flex={1}>
            <TimeField
              label={t('appointments.form.start')}
              minuteOfDay={start.minuteOfDay}
              onChange={(minuteOfDay) => changeStart({ minuteOfDay })}
            />
          </YStack>
          <YStack flex={1}>
            <TimeField
              label={t('appointments.form.end')}
              minuteOfDay={end.minuteOfDay}
              error={error === 'outOfRange' ? undefined : errorMessage}
              onChange={(minuteOfDay) => changeEnd({ minuteOfDay })}
            />
          </YStack>
        </XStack>
        <ChipRow>
          {end.minuteOfDay <= start.minuteOfDay && (
            <Chip
              role="checkbox"
              icon={end.isNextDay ? Check : Moon}
              label={t('appointments.form.endsNextDay')}
              isSelected={end.isNextDay}
              onPress={() => changeEnd({ isNextDay: !end.isNextDay })}
            />
          )}
          {PRESET_DURATION_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              role="radio"
              label={formatDuration(minutes)}
              aria-label={`${t('appointments.form.duration')}: ${formatDuration(minutes)}`}
              isSelected={minutes === getDurationMinutes(range)}
              onPress={() => onChange(buildTimeRange(range.starts_at, minutes))}
            />
          ))}
        </ChipRow>
        {error === null && <OverlapBanner appointment={{ ...appointment, ...range }} />}
      </YStack>
    </>
  );
}
