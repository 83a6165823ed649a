import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useFormat } from '@/i18n/useFormat';
import { usePalette } from '@/theme/usePalette';
import { type ClinicDate, formatMinuteOfDay, MINUTES_PER_DAY } from '@/utils/clinicTime';

import { useBooking } from './useBooking';

// Keeps a slot from being highlighted when a scroll or a swipe starts on it.
const PRESS_DELAY_MS = 80;

export interface TimeSlotsProps {
  date: ClinicDate;
  slotMinutes: number;
}

/** The buttons behind one day's appointments. Memoized because a week has 168 of them. */
export const TimeSlots = memo(function TimeSlots({ date, slotMinutes }: TimeSlotsProps): ReactNode {
  const { t } = useTranslation();
  const { bookTime } = useBooking();
  const dateText = useFormat().formatDate(date, 'dayMonth');
  const pressedStyle = { borderRadius: 8, backgroundColor: usePalette().blueTint };

  return Array.from({ length: MINUTES_PER_DAY / slotMinutes }, (_, slotIndex) => {
    const minuteOfDay = slotIndex * slotMinutes;
    const time = formatMinuteOfDay(minuteOfDay);
    return (
      <Pressable
        key={minuteOfDay}
        role="button"
        aria-label={t('appointments.calendar.bookSlot', { date: dateText, time })}
        unstable_pressDelay={PRESS_DELAY_MS}
        style={({ pressed }) => [{ flex: 1 }, pressed && pressedStyle]}
        onPress={() => bookTime({ date, minuteOfDay })}
      />
    );
  });
});
