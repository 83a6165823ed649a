import { useState } from 'react';

import { useMe } from '@/hooks/useMe';
import { loadAppointments } from '@/sync/schedule';
import { findOverlaps, listCoveredDates, type OverlapCandidate } from '@/utils/appointments';

import type { OverlapSheetProps } from './OverlapSheet';

export interface OverlapCheck {
  /** Resolves to true if candidate overlaps nothing, or if the user chooses to save anyway. */
  confirmTime: (candidate: OverlapCandidate) => Promise<boolean>;
  sheetProps: OverlapSheetProps;
}

export function useOverlapCheck(): OverlapCheck {
  const timeZone = useMe().clinic.time_zone;
  const [warning, setWarning] = useState<OverlapSheetProps['warning']>(null);
  const [isOpen, setIsOpen] = useState(false);

  async function confirmTime(candidate: OverlapCandidate): Promise<boolean> {
    const appointments = await loadAppointments(listCoveredDates(candidate, timeZone), timeZone);
    const overlaps = findOverlaps(candidate, appointments);
    if (overlaps.length === 0) {
      return true;
    }
    const isConfirmed = await new Promise<boolean>((resolve) => {
      setWarning({ timeRange: candidate, overlaps, onAnswer: resolve });
      setIsOpen(true);
    });
    setIsOpen(false);
    return isConfirmed;
  }

  return { confirmTime, sheetProps: { isOpen, warning } };
}
