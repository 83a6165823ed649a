import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useOverlaps } from '@/hooks/useAppointments';
import type { OverlapCandidate } from '@/utils/appointments';

import { useAppointmentFormat } from './useAppointmentFormat';

export interface OverlapBannerProps {
  appointment: OverlapCandidate;
}

/** Renders nothing unless appointment overlaps another one. */
export function OverlapBanner({ appointment }: OverlapBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatTitle, formatTimeRange } = useAppointmentFormat();
  const overlaps = useOverlaps(appointment);
  if (overlaps.length === 0) {
    return null;
  }
  return (
    <Banner
      icon={TriangleAlert}
      tone="amber"
      title={t('appointments.overlap.notice', { count: overlaps.length })}
      message={overlaps
        .map((other) => `${formatTimeRange(other)} · ${formatTitle(other)}`)
        .join('\n')}
    />
  );
}
