import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PatientGallery } from '@/components/photos/gallery/PatientGallery';

export default function GalleryScreen(): ReactNode {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  return <PatientGallery patientId={patientId} />;
}
