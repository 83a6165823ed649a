import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentRow } from '@/components/appointments/AppointmentRow';
import { useAppointmentFormat } from '@/components/appointments/useAppointmentFormat';
import { QueryFallback } from '@/components/common/QueryFallback';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMe } from '@/hooks/useMe';
import { findOverlaps } from '@/utils/appointments';

import type { CalendarViewProps } from './calendarViewProps';
import { useBooking } from './useBooking';

/** The appointments of selectedDate, as a list. */
export function DayAgenda({ selectedDate, schedule }: CalendarViewProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();
  const { bookDate } = useBooking();
  const { formatDayHeading } = useClinicTime();
  const { formatTitle, formatSubtitle } = useAppointmentFormat();
  const appointments = schedule.getAppointments(selectedDate);
  const unloadedQuery = schedule.findUnloadedQuery([selectedDate]);

  return (
    <Section title={formatDayHeading(selectedDate)}>
      {appointments.length > 0 && (
        <RowGroup>
          {appointments.map((appointment) => (
            <AppointmentRow
              key={appointment.id}
              appointment={appointment}
              title={formatTitle(appointment)}
              subtitle={formatSubtitle(appointment)}
              hasOverlap={findOverlaps(appointment, appointments).length > 0}
            />
          ))}
        </RowGroup>
      )}
      {unloadedQuery && (
        <QueryFallback query={unloadedQuery} skeleton={<SkeletonRows rowCount={3} />} />
      )}
      {!unloadedQuery && appointments.length === 0 && (
        <EmptyState
          subject="calendar"
          icon={Plus}
          tone="green"
          title={t('appointments.calendar.empty')}
          message={t('appointments.calendar.emptyDay')}
          action={{
            label: t('appointments.new'),
            disabled: isReadOnly,
            onPress: () => bookDate(selectedDate),
          }}
        />
      )}
    </Section>
  );
}
