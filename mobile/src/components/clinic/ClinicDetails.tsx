import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useMe } from '@/hooks/useMe';

import { useClinicDescriptors } from './useClinicDescriptors';

/** The clinic's settings as an assistant reads them. */
export function ClinicDetails(): ReactNode {
  const { t } = useTranslation();
  const { clinic } = useMe();
  const descriptors = useClinicDescriptors();
  return (
    <Screen>
      <StackHeader isForm title={t('more.clinic.title')} />
      <ScreenScrollView>
        <RowGroup>
          {descriptors.map(({ icon, label, formatValue }) => (
            <Row
              key={label}
              title={label}
              subtitle={formatValue(clinic)}
              subtitleLineCount={0}
              leading={<IconCircle icon={icon} tone="blue" />}
            />
          ))}
        </RowGroup>
        <Banner icon={Lock} tone="slate" title={t('more.clinic.adminOnly')} />
      </ScreenScrollView>
    </Screen>
  );
}
