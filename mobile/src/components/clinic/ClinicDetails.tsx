import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { StackHeader } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useMe } from '@/hooks/useMe';

import { useClinicDescription } from './useClinicDescription';

/** The clinic's settings as an assistant reads them. */
export function ClinicDetails(): ReactNode {
  const { t } = useTranslation();
  const { clinic } = useMe();
  const describeFields = useClinicDescription();
  return (
    <Screen>
      <StackHeader title={t('more.clinic.title')} />
      <ScreenScrollView>
        <RowGroup>
          {describeFields(clinic).map(({ name, ...description }) => (
            <DetailRow key={name} {...description} />
          ))}
        </RowGroup>
        <Banner icon={Lock} tone="slate" title={t('more.clinic.adminOnly')} />
      </ScreenScrollView>
    </Screen>
  );
}
