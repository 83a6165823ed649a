import { XStack, YStack } from '@tamagui/stacks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateTimeField';
import { FilterChip } from '@/components/ui/FilterChip';
import { Sheet } from '@/components/ui/Sheet';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useFormat } from '@/i18n/useFormat';
import { type ClinicDate, EARLIEST_DATE } from '@/utils/clinicTime';
import { addPeriods, type DateRange, getPeriodRange } from '@/utils/periods';

const PRESETS = [
  { labelKey: 'common.today', period: 'day', offset: 0 },
  { labelKey: 'common.yesterday', period: 'day', offset: -1 },
  { labelKey: 'transactions.dates.thisWeek', period: 'week', offset: 0 },
  { labelKey: 'transactions.dates.thisMonth', period: 'month', offset: 0 },
  { labelKey: 'transactions.dates.lastMonth', period: 'month', offset: -1 },
  { labelKey: 'transactions.dates.thisYear', period: 'year', offset: 0 },
] as const;

export interface DateFilterChipProps {
  value: Partial<DateRange>;
  onChange: (range: Partial<DateRange>) => void;
}

export function DateFilterChip({ value, onChange }: DateFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { today } = useClinicTime();
  const [isOpen, setIsOpen] = useState(false);
  const { start_date: startDate, end_date: endDate } = value;

  const presets = PRESETS.map(({ labelKey, period, offset }) => ({
    label: t(labelKey),
    range: getPeriodRange(addPeriods(today, period, offset), period),
  }));
  const selectedPreset = presets.find(
    ({ range }) => range.start_date === startDate && range.end_date === endDate,
  );

  function formatBound(date: ClinicDate): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
  }

  function formatRange(): string | undefined {
    if (startDate && endDate) {
      return [...new Set([startDate, endDate])].map(formatBound).join(' – ');
    }
    if (startDate) {
      return t('transactions.dates.since', { date: formatBound(startDate) });
    }
    return endDate && t('transactions.dates.until', { date: formatBound(endDate) });
  }

  function selectRange(range: Partial<DateRange>): void {
    onChange({ start_date: range.start_date, end_date: range.end_date });
    setIsOpen(false);
  }

  // A bound that is set beyond the other one moves it along.
  function setStartDate(date: ClinicDate): void {
    onChange({ start_date: date, end_date: endDate && endDate < date ? date : endDate });
  }

  function setEndDate(date: ClinicDate): void {
    onChange({ start_date: startDate && startDate > date ? date : startDate, end_date: date });
  }

  const bounds = [
    { label: t('transactions.dates.start'), value: startDate ?? null, onChange: setStartDate },
    { label: t('transactions.dates.end'), value: endDate ?? null, onChange: setEndDate },
  ];

  return (
    <>
      <FilterChip
        title={t('common.date')}
        valueLabel={selectedPreset?.label ?? formatRange()}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('common.date')}>
        <XStack role="radiogroup" aria-label={t('common.date')} flexWrap="wrap" columnGap="sm">
          <Chip
            role="radio"
            label={t('transactions.dates.any')}
            isSelected={!startDate && !endDate}
            onPress={() => selectRange({})}
          />
          {presets.map((preset) => (
            <Chip
              key={preset.label}
              role="radio"
              label={preset.label}
              isSelected={preset === selectedPreset}
              onPress={() => selectRange(preset.range)}
            />
          ))}
        </XStack>
        <XStack flexWrap="wrap" gap="sm">
          {bounds.map((bound) => (
            <YStack key={bound.label} flexGrow={1} flexBasis={175}>
              <DateField
                {...bound}
                placeholder={t('common.select')}
                defaultDate={today}
                minimumDate={EARLIEST_DATE}
              />
            </YStack>
          ))}
        </XStack>
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
