import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  APPOINTMENT_KINDS,
  KIND_APPEARANCES,
} from '@/components/appointments/appointmentAppearance';
import { Circle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/i18n/useFormat';
import type { Appointment } from '@/sync/schedule';
import { occupiesTime } from '@/utils/appointments';
import type { ClinicDate } from '@/utils/clinicTime';

// Seven cells share the screen's width, which leaves no room for larger text.
const MAX_CELL_FONT_SCALE = 1.2;

const NUMBER_COLORS = {
  selected: { background: 'primary', foreground: 'onPrimary' },
  today: { background: 'blueTint', foreground: 'blue' },
  default: { background: 'transparent', foreground: 'text' },
} as const;

// The marks differ in shape as well as in color.
const MARK_WIDTHS = { consultation: 5, surgery: 11 };

export interface WeekdayLabelProps {
  date: ClinicDate;
}

export function WeekdayLabel({ date }: WeekdayLabelProps): ReactNode {
  return (
    <Text
      variant="label"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
    >
      {useFormat().formatDate(date, 'shortWeekday')}
    </Text>
  );
}

export interface DayCellProps {
  date: ClinicDate;
  appointments: Appointment[];
  isSelected: boolean;
  isToday: boolean;
  hasWeekday?: boolean;
  onPress: (date: ClinicDate) => void;
}

/** One date in a row of seven, with a mark for each kind of appointment that takes place on it. */
export function DayCell({
  date,
  appointments,
  isSelected,
  isToday,
  hasWeekday = false,
  onPress,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const unselectedColors = isToday ? NUMBER_COLORS.today : NUMBER_COLORS.default;
  const { background, foreground } = isSelected ? NUMBER_COLORS.selected : unselectedColors;
  const marks = APPOINTMENT_KINDS.map((kind) => ({
    kind,
    count: appointments.filter((item) => item.kind === kind && occupiesTime(item)).length,
  })).filter(({ count }) => count > 0);
  const labels = [
    formatDate(date, 'weekdayDayMonth'),
    isToday && t('common.today'),
    ...marks.map(({ kind, count }) => t(`appointments.calendar.kindCounts.${kind}`, { count })),
  ];

  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      flex={1}
      alignItems="center"
      gap={2}
      paddingTop={3}
      paddingBottom={6}
      onPress={() => onPress(date)}
    >
      {hasWeekday && <WeekdayLabel date={date} />}
      <Circle
        width={hasWeekday ? 36 : 32}
        aspectRatio={1}
        borderWidth={isToday ? 1.5 : 0}
        borderColor="primary"
        backgroundColor={background}
      >
        <Text weight="semibold" color={foreground} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {Number(date.slice(-2))}
        </Text>
      </Circle>
      <XStack gap={3} height={5}>
        {marks.map(({ kind }) => (
          <Circle
            key={kind}
            width={MARK_WIDTHS[kind]}
            backgroundColor={KIND_APPEARANCES[kind].tone}
          />
        ))}
      </XStack>
    </Touchable>
  );
}
