import CloudOff from 'lucide-react-native/icons/cloud-off';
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

/** Renders nothing if the time of appointment is free. */
export function OverlapBanner({ appointment }: OverlapBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatTitle, formatTimeRange } = useAppointmentFormat();
  const { overlaps, isIncomplete } = useOverlaps(appointment);
  if (overlaps.length === 0) {
    return (
      isIncomplete && (
        <Banner icon={CloudOff} tone="amber" title={t('appointments.overlap.unchecked')} />
      )
    );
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
