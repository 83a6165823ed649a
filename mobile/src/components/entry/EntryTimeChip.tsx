import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { DateField, TimeField } from '@/components/ui/DateTimeField';
import { Sheet } from '@/components/ui/Sheet';
import { useClinicTime, useCurrentMinute } from '@/hooks/useClinicTime';
import {
  addDays,
  DAY_MS,
  EARLIEST_DATE,
  toEpochMs,
  toInstant,
  toWallTime,
  type WallTime,
} from '@/utils/clinicTime';

import { type EntryFieldProps, setEntryValues } from './entryValues';

function isWithinLimits(occurredAt: string): boolean {
  const epochMs = toEpochMs(occurredAt);
  return epochMs >= toEpochMs(EARLIEST_DATE) && epochMs <= Date.now() + DAY_MS;
}

export function EntryTimeChip({ form }: EntryFieldProps): ReactNode {
  const { t } = useTranslation();
  const { today, timeZone, formatTimestamp } = useClinicTime();
  const currentMinute = useCurrentMinute();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    field: { value },
    fieldState,
  } = useController({
    control: form.control,
    name: 'occurred_at',
    rules: {
      validate: (instant) =>
        instant === null || isWithinLimits(instant) || t('entry.time.outOfRange'),
    },
  });
  const wallTime = toWallTime(value ?? currentMinute, timeZone);
  const yesterday = addDays(today, -1);
  const label = value === null ? t('entry.time.now') : formatTimestamp(value);

  function changeWallTime(changes: Partial<WallTime>): void {
    setEntryValues(form, { occurred_at: toInstant({ ...wallTime, ...changes }, timeZone) });
  }

  return (
    <>
      <Chip
        icon={Clock}
        label={label}
        aria-label={`${t('entry.time.title')}: ${label}`}
        isSelected={value !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('entry.time.title')}
      >
        <ChipRow>
          <Chip
            label={t('entry.time.now')}
            isSelected={value === null}
            onPress={() => setEntryValues(form, { occurred_at: null })}
          />
          <Chip
            label={t('common.yesterday')}
            isSelected={wallTime.date === yesterday}
            onPress={() => changeWallTime({ date: yesterday })}
          />
        </ChipRow>
        <DateField
          label={t('common.date')}
          value={wallTime.date}
          minimumDate={EARLIEST_DATE}
          maximumDate={addDays(today, 1)}
          error={fieldState.error?.message}
          onChange={(date) => changeWallTime({ date })}
        />
        <TimeField
          label={t('common.time')}
          minuteOfDay={wallTime.minuteOfDay}
          onChange={(minuteOfDay) => changeWallTime({ minuteOfDay })}
        />
        <Button
          label={t('common.done')}
          disabled={fieldState.invalid}
          onPress={() => setIsSheetOpen(false)}
        />
      </Sheet>
    </>
  );
}
