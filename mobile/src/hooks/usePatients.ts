import { useQuery } from '@tanstack/react-query';

import { getPatient } from '@/api/generated/api';
import type { PatientRead } from '@/api/generated/api.schemas';
import { isUnsent } from '@/sync/mutation';
import { isContainedIn, type Overlaid } from '@/sync/overlay';
import { patientIndexOptions } from '@/sync/patientIndex';
import type { Snapshot } from '@/sync/snapshot';
import type { IndexedPatient } from '@/utils/patientIndexRows';

import { useEntityMutations, useOverlay } from './useMutationQueue';
import { type RecordResult, useRecord } from './useRecord';

const RECENT_COUNTRY_COUNT = 6;

export type Patient = Overlaid<IndexedPatient>;

export function usePatient(patientId: string): RecordResult<IndexedPatient> {
  const result: RecordResult<IndexedPatient> = useRecord('patient', patientId, getPatient);
  const fetchedRows = useOverlay(
    'patient',
    result.query.data as Snapshot<PatientRead[]> | undefined,
  );
  // A newer index row without its notes must not hide the notes that the card already has.
  if (result.record?.areNotesOmitted && result.query.data) {
    return { ...result, record: fetchedRows.find(({ id }) => id === patientId) };
  }
  return result;
}

/** Whether the patient exists only on this phone, so that the server has none of their records. */
export function useIsPatientUnsent(patientId: string): boolean {
  return useEntityMutations('patient')
    .filter(isUnsent)
    .some(({ action, record }) => action === 'create' && record.id === patientId);
}

/** The clinic's number of patients, queued ones included. Undefined until the index has loaded. */
export function usePatientCount(): number | undefined {
  const index = useQuery(patientIndexOptions).data;
  const mutations = useEntityMutations('patient');
  if (!index) {
    return undefined;
  }
  const uncountedCreates = mutations.filter(
    (mutation) =>
      mutation.action === 'create' &&
      !isContainedIn(mutation, index.requestedAt) &&
      !index.value.some(({ id }) => id === mutation.record.id),
  );
  return index.patientCount + uncountedCreates.length;
}

/** The countries of the most recently active patients. */
export function useRecentCountries(): string[] {
  const rows = useQuery(patientIndexOptions).data?.value ?? [];
  return [...new Set(rows.flatMap(({ country }) => country ?? []))].slice(0, RECENT_COUNTRY_COUNT);
}
