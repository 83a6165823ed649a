import { router } from 'expo-router';

import { useMe } from '@/hooks/useMe';
import { suggestStart } from '@/utils/appointmentTimes';
import { type ClinicDate, toInstant, toWallTime, type WallTime } from '@/utils/clinicTime';

/** Both functions open the form of a new appointment. */
export interface Booking {
  bookTime: (start: WallTime) => void;
  bookDate: (date: ClinicDate) => void;
}

export function useBooking(): Booking {
  const timeZone = useMe().clinic.time_zone;

  function bookTime(start: WallTime): void {
    const params = { startsAt: toInstant(start, timeZone) };
    router.navigate({ pathname: '/appointments/new', params });
  }

  function bookDate(date: ClinicDate): void {
    bookTime(suggestStart(date, toWallTime(Date.now(), timeZone)));
  }

  return { bookTime, bookDate };
}
