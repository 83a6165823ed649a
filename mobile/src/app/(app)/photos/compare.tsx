import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { PhotoComparison } from '@/components/photos/comparison/PhotoComparison';
import { usePhotos } from '@/hooks/usePhotos';

export default function ComparisonScreen(): ReactNode {
  const { t } = useTranslation();
  const { patientId, firstId, secondId } =
    useLocalSearchParams<Record<'patientId' | 'firstId' | 'secondId', string>>();
  const { photos, query } = usePhotos({ patient_id: patientId });
  const [newer, older] = photos.filter(({ id }) => id === firstId || id === secondId);
  if (!older) {
    return <RecordFallbackScreen title={t('photos.compare.title')} query={query} />;
  }
  return <PhotoComparison older={older} newer={newer} />;
}
