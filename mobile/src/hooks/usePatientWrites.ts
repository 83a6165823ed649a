import type { UseMutationResult } from '@tanstack/react-query';

import { deletePatient } from '@/api/generated/api';
import type { PatientFields } from '@/api/generated/api.schemas';
import { enqueueCreate, mutationQueue } from '@/sync/mutationQueue';
import { evictPatients } from '@/sync/patientIndex';
import { discardPatientUploads } from '@/sync/uploadQueue';

import { useMe } from './useMe';
import { useOnlineWrite } from './useOnlineWrite';

/** Returns a function that queues a new patient. */
export function useCreatePatient(): (id: string, fields: Required<PatientFields>) => Promise<void> {
  const { member } = useMe();
  return (id, fields) => {
    const now = new Date().toISOString();
    return enqueueCreate('patient', {
      ...fields,
      id,
      photo_count: 0,
      created_by: member.id,
      created_at: now,
      updated_at: now,
      last_active_at: now,
    });
  };
}

/** Erase a patient on the server, and then on this phone, unsent edits included. */
export function useDeletePatient(): UseMutationResult<void, Error, string> {
  return useOnlineWrite('patient', async (patientId: string, options) => {
    await deletePatient(patientId, options);
    await mutationQueue.removeItems(({ record }) => record.id === patientId);
    await discardPatientUploads(patientId);
    await evictPatients([patientId]);
  });
}
