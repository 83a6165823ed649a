import type { Schedule } from '@/hooks/useAppointments';
import type { ClinicDate } from '@/utils/clinicTime';

export interface CalendarViewProps {
  selectedDate: ClinicDate;
  schedule: Schedule;
}
