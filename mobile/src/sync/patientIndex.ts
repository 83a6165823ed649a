/** The most recently active patients, kept on the phone for instant and offline search. */
import { type Query, QueryObserver, queryOptions } from '@tanstack/react-query';

import { getPatientChanges, listPatients } from '@/api/generated/api';
import type { PatientRead } from '@/api/generated/api.schemas';
import { fetchAllPages } from '@/api/pagination';
import { queryClient } from '@/api/queryClient';
import type { MemberStorage } from '@/services/memberStorage';
import {
  applyPatientChanges,
  fitToStorage,
  type IndexedPatient,
  MAX_INDEX_ROW_COUNT,
} from '@/utils/patientIndexRows';

import { isUnsent } from './mutation';
import { mutationQueue } from './mutationQueue';
import { advanceTimestamp, getNextTimestamp, type Snapshot } from './snapshot';
import { isInGallery } from './upload';
import { evictPhotos } from './uploadCleanup';

const STORAGE_NAME = 'cache/patientIndex';
const FORMAT_VERSION = 1;
// As a list of patients, the index is invalidated with the others and searched by useRecord.
const QUERY_KEY = ['patients', 'list', 'index'] as const;

export interface PatientIndex extends Snapshot<IndexedPatient[]> {
  revision: number;
  /** The clinic's number of patients, which may exceed the number of rows. */
  patientCount: number;
}

interface StoredIndex {
  formatVersion: number;
  index: PatientIndex;
}

function getIndex(): PatientIndex | undefined {
  return queryClient.getQueryData(QUERY_KEY);
}

function removeFromIndex(patientIds: string[]): void {
  queryClient.setQueryData<PatientIndex>(QUERY_KEY, (index) => {
    if (index) {
      const value = index.value.filter(({ id }) => !patientIds.includes(id));
      const removedCount = index.value.length - value.length;
      return { ...index, value, patientCount: index.patientCount - removedCount };
    }
  });
}

/** Remove deleted patients from the index, and drop everything cached that mentions them. */
export async function evictPatients(patientIds: string[]): Promise<void> {
  function mentionsPatient({ queryHash, state }: Query): boolean {
    const json = JSON.stringify([queryHash, state.data]);
    return patientIds.some((id) => json.includes(id));
  }

  removeFromIndex(patientIds);
  queryClient.removeQueries({ predicate: mentionsPatient, type: 'inactive' });
  void queryClient.resetQueries({ predicate: mentionsPatient });
  await mutationQueue.removeItems(
    (mutation) => patientIds.includes(mutation.record.id) && !isUnsent(mutation),
  );
  await evictPhotos(({ owner }) => patientIds.some((id) => isInGallery(owner, id)));
}

async function downloadRows(): Promise<IndexedPatient[]> {
  let rowCount = 0;
  const rows = await fetchAllPages<PatientRead>(async (params) => {
    const page = await listPatients({ order: 'recent', ...params });
    rowCount += page.items.length;
    return rowCount < MAX_INDEX_ROW_COUNT ? page : { ...page, next_cursor: null };
  });
  return fitToStorage(rows);
}

async function fetchIndex(): Promise<PatientIndex> {
  const requestedAt = getNextTimestamp();
  const changes = await getPatientChanges({ since_revision: getIndex()?.revision });
  if (changes.deleted_ids.length > 0) {
    await evictPatients(changes.deleted_ids);
  }
  const value = applyPatientChanges(getIndex()?.value ?? [], changes) ?? (await downloadRows());
  return { value, requestedAt, revision: changes.revision, patientCount: changes.patient_count };
}

export const patientIndexOptions = queryOptions({
  queryKey: QUERY_KEY,
  queryFn: fetchIndex,
  // It has its own storage row, so that it cannot crowd the other queries out of theirs.
  meta: { isTransient: true },
  // Unchanged rows keep their identity already. Structural sharing would copy those that moved.
  structuralSharing: false,
});

/** Restore the index, and keep it current and stored. Returns a function that stops it. */
export async function startPatientIndex(storage: MemberStorage): Promise<() => void> {
  const [stored] = await storage.readValues<StoredIndex | undefined>(STORAGE_NAME);
  if (stored?.formatVersion === FORMAT_VERSION) {
    advanceTimestamp(stored.index.requestedAt);
    queryClient.setQueryData(QUERY_KEY, stored.index, { updatedAt: 0 });
  }
  let storedRows = getIndex()?.value;
  return new QueryObserver(queryClient, patientIndexOptions).subscribe(({ data: index }) => {
    if (index && index.value !== storedRows) {
      storedRows = index.value;
      storage
        .writeValue(STORAGE_NAME, { formatVersion: FORMAT_VERSION, index } satisfies StoredIndex)
        .catch((error: unknown) => console.warn('Saving the patient index failed.', error));
    }
  });
}
