import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useMe } from '@/hooks/useMe';
import { countDaysBetween, toClinicDate } from '@/utils/clinicTime';

export function TrialBanner(): ReactNode {
  const { t } = useTranslation();
  const { clinic } = useMe();
  const { today, timeZone } = useClinicTime();
  if (clinic.status !== 'trial') {
    return null;
  }
  const dayCount = countDaysBetween(today, toClinicDate(clinic.trial_ends_at, timeZone));
  return (
    <Banner
      icon={Sparkles}
      tone="blue"
      title={
        dayCount > 0 ? t('today.trialDaysLeft', { count: dayCount }) : t('today.trialEndsToday')
      }
    />
  );
}
