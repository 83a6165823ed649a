import { YStack } from '@tamagui/stacks';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Frequency } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useClinicTime } from '@/hooks/useClinicTime';
import { type ClinicDate, EARLIEST_DATE } from '@/utils/clinicTime';
import { getDayOfPeriod } from '@/utils/recurringRules';

import { DueDayField } from './DueDayField';
import { NextDates } from './NextDates';
import { type ScheduleFormProps, useSchedulePreview } from './useSchedulePreview';

export function ScheduleFields({ control, ruleId }: ScheduleFormProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useClinicTime();
  // Until the user picks a day, it follows the start date.
  const [hasPickedDay, setHasPickedDay] = useState(false);
  const [frequency, day_of_period, start_date, end_date, isActive] = useWatch({
    control,
    name: ['frequency', 'day_of_period', 'start_date', 'end_date', 'active'],
  });
  const preview = useSchedulePreview({ control, ruleId });

  const { due_count: dueCount = 0, max_due_count: maxDueCount = 0 } = preview.data ?? {};
  const startError =
    dueCount > maxDueCount
      ? t('recurringRules.tooManyPastEntries', { dueCount, maxDueCount })
      : undefined;
  const endError =
    end_date !== null && end_date < start_date ? t('recurringRules.endBeforeStart') : undefined;

  const frequencyField = useController({ control, name: 'frequency' }).field;
  const dayField = useController({ control, name: 'day_of_period' }).field;
  const startRules = { validate: () => startError };
  const startField = useController({ control, name: 'start_date', rules: startRules }).field;
  const endRules = { validate: () => endError };
  const endField = useController({ control, name: 'end_date', rules: endRules }).field;

  function changeFrequency(nextFrequency: Frequency): void {
    frequencyField.onChange(nextFrequency);
    if (nextFrequency !== frequency) {
      dayField.onChange(getDayOfPeriod(start_date, nextFrequency));
      setHasPickedDay(false);
    }
  }

  function changeStartDate(date: ClinicDate): void {
    startField.onChange(date);
    if (!hasPickedDay) {
      dayField.onChange(getDayOfPeriod(date, frequency));
    }
  }

  function pickDay(day: number): void {
    dayField.onChange(day);
    setHasPickedDay(true);
  }

  const isStored = ruleId !== undefined;
  return (
    <>
      {!isStored && (
        <Field label={t('recurringRules.frequency')}>
          <SegmentedControl
            label={t('recurringRules.frequency')}
            options={Object.values(Frequency).map((value) => ({
              value,
              label: t(`recurringRules.frequencies.${value}`),
            }))}
            value={frequency}
            onChange={changeFrequency}
          />
        </Field>
      )}
      <DateField
        label={t('recurringRules.startDate')}
        hint={isStored ? t('recurringRules.lockedScheduleHint') : undefined}
        error={startError}
        disabled={isStored}
        value={start_date}
        minimumDate={EARLIEST_DATE}
        onChange={changeStartDate}
      />
      <DueDayField schedule={{ frequency, day_of_period, start_date }} onChange={pickDay} />
      <YStack>
        <DateField
          label={t('recurringRules.endDate')}
          placeholder={t('recurringRules.noEndDate')}
          error={endError}
          value={end_date}
          defaultDate={start_date > today ? start_date : today}
          minimumDate={start_date}
          onChange={endField.onChange}
        />
        {end_date !== null && (
          <Button
            isCompact
            variant="text"
            label={t('recurringRules.clearEndDate')}
            onPress={() => endField.onChange(null)}
          />
        )}
      </YStack>
      {isActive && !startError && !endError && (
        <Field label={t('recurringRules.preview.title')}>
          <NextDates query={preview} />
        </Field>
      )}
    </>
  );
}
