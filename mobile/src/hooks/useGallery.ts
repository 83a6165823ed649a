import type { UseQueryResult } from '@tanstack/react-query';

import type { Photo } from '@/sync/photoOverlay';

import { usePatient } from './usePatients';
import { usePhotos } from './usePhotos';

export interface Gallery {
  photos: Photo[];
  query: UseQueryResult;
  patientName: string | undefined;
  /** The patient's own photos that are missing from `photos` because the list is not loaded. */
  unloadedCount: number;
  /** The photos that count toward the patient's limit. Those of appointments do not. */
  ownCount: number;
}

/** The photos of a patient and of their appointments. */
export function useGallery(patientId: string): Gallery {
  const { photos, query } = usePhotos({ patient_id: patientId });
  const { record: patient } = usePatient(patientId);
  const unloadedCount = query.data ? 0 : (patient?.photo_count ?? 0);
  const ownCount = unloadedCount + photos.filter((photo) => photo.owner_id === patientId).length;
  return { photos, query, patientName: patient?.full_name, unloadedCount, ownCount };
}
