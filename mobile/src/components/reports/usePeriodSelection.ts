import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Period } from '@/api/generated/api.schemas';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMe } from '@/hooks/useMe';
import type { ClinicDate } from '@/utils/clinicTime';
import { addPeriods, type DateRange, getPeriodRange } from '@/utils/periods';

interface PeriodChoice {
  period: Period;
  /** Any date in the period. Null follows today, past midnight too. */
  date: ClinicDate | null;
}

type LinkParams = { period?: string; date?: string };

const DEFAULT_CHOICE: PeriodChoice = { period: 'month', date: null };
const ASSISTANT_CHOICE: PeriodChoice = { period: 'day', date: null };

export interface PeriodSelection {
  period: Period;
  range: DateRange;
  /** Whether the period contains today. */
  isCurrent: boolean;
  selectPeriod: (period: Period) => void;
  stepPeriod: (periodCount: number) => void;
  returnToToday: () => void;
}

function parseLinkParams(params: LinkParams, today: ClinicDate): PeriodChoice | null {
  const period = Object.values(Period).find((value) => value === params.period);
  const { date = '' } = params;
  const isPastDate = date.length === today.length && isValid(parseISO(date)) && date < today;
  return period ? { period, date: isPastDate ? date : null } : null;
}

/** The period on screen. A link's `period` and `date` apply until the user chooses another. */
export function usePeriodSelection(): PeriodSelection {
  const { isAdmin } = useMe();
  const { today } = useClinicTime();
  const linkedChoice = parseLinkParams(useLocalSearchParams<LinkParams>(), today);
  const [userChoice, setUserChoice] = useState(DEFAULT_CHOICE);
  const { period, date } = isAdmin ? (linkedChoice ?? userChoice) : ASSISTANT_CHOICE;
  const range = getPeriodRange(date ?? today, period);

  function applyChoice(choice: PeriodChoice): void {
    setUserChoice(choice);
    if (linkedChoice) {
      router.setParams({ period: undefined, date: undefined });
    }
  }

  function stepPeriod(periodCount: number): void {
    const nextDate = addPeriods(date ?? today, period, periodCount);
    const isPast = getPeriodRange(nextDate, period).end_date < today;
    applyChoice({ period, date: isPast ? nextDate : null });
  }

  return {
    period,
    range,
    isCurrent: range.end_date >= today,
    selectPeriod: (nextPeriod) => applyChoice({ period: nextPeriod, date }),
    stepPeriod,
    returnToToday: () => applyChoice({ period, date: null }),
  };
}
