import { XStack } from '@tamagui/stacks';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Circle } from '@/components/ui/IconCircle';
import { OptionList, type OptionListProps } from '@/components/ui/OptionList';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/theme/metrics';
import { getMaxDayOfPeriod, type Schedule } from '@/utils/recurringRules';

import { useScheduleFormat } from './useScheduleFormat';

const MIN_DAYS_PER_MONTH = 28;

export interface DueDayFieldProps {
  schedule: Schedule;
  onChange: (dayOfPeriod: number) => void;
}

function MonthDayGrid({ title, options, value, onChange }: OptionListProps<number>): ReactNode {
  return (
    <XStack role="radiogroup" aria-label={title} flexWrap="wrap" marginHorizontal={-space.md}>
      {options.map(({ value: day, label }) => (
        <Touchable
          key={day}
          role="radio"
          aria-label={label}
          aria-checked={day === value}
          onPress={() => onChange(day)}
          width="14.28%"
          height={48}
          alignItems="center"
          justifyContent="center"
        >
          <Circle
            width={40}
            height={40}
            backgroundColor={day === value ? 'primary' : 'transparent'}
          >
            <Text weight="semibold" color={day === value ? 'onPrimary' : 'text'}>
              {day}
            </Text>
          </Circle>
        </Touchable>
      ))}
    </XStack>
  );
}

/** Picks a weekday for a weekly rule, and a day of the month for the others. */
export function DueDayField({ schedule, onChange }: DueDayFieldProps): ReactNode {
  const { t } = useTranslation();
  const formatSchedule = useScheduleFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { frequency } = schedule;
  const title = t('recurringRules.dueDay');
  const dayCount = getMaxDayOfPeriod(schedule);
  const value = Math.min(schedule.day_of_period, dayCount);
  const options = Array.from({ length: dayCount }, (_, index) => ({
    value: index + 1,
    label: formatSchedule({ ...schedule, day_of_period: index + 1 }),
  }));

  function getHint(): string | undefined {
    if (frequency === 'yearly') {
      return t('recurringRules.yearlyMonthHint');
    }
    return value > MIN_DAYS_PER_MONTH ? t('recurringRules.shortMonthHint') : undefined;
  }

  function selectDay(day: number): void {
    onChange(day);
    setIsOpen(false);
  }

  const pickerProps = { title, options, value, onChange: selectDay };
  return (
    <>
      <SelectField
        label={title}
        hint={getHint()}
        icon={Repeat}
        value={formatSchedule(schedule)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        {frequency === 'weekly' ? (
          <OptionList {...pickerProps} marginHorizontal={-space.lg} />
        ) : (
          <MonthDayGrid {...pickerProps} />
        )}
      </Sheet>
    </>
  );
}
