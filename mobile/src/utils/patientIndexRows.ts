import type { PatientChanges, PatientRead } from '@/api/generated/api.schemas';

import { sortPatients } from './patientList';

const MIN_INDEX_ROW_COUNT = 2_000;
// The surplus lets patients be deleted without a new download each time.
export const MAX_INDEX_ROW_COUNT = 2_200;
// Android's AsyncStorage holds about 2 MB per row and 6 MB in all. Base64 adds a third.
const MAX_INDEX_BYTES = 1_200_000;

export interface IndexedPatient extends PatientRead {
  /** The patient has clinical notes, but they did not fit in the index. */
  areNotesOmitted?: boolean;
}

function countBytes(row: IndexedPatient): number {
  return new TextEncoder().encode(`${JSON.stringify(row)},`).length;
}

function omitNotes(row: IndexedPatient): IndexedPatient {
  return row.clinical_notes === '' ? row : { ...row, clinical_notes: '', areNotesOmitted: true };
}

/** Bound rows, which are most recent first. The oldest lose their notes, and only then their row. */
export function fitToStorage(rows: IndexedPatient[]): IndexedPatient[] {
  const fitted = rows.slice(0, MAX_INDEX_ROW_COUNT);
  let excessBytes = fitted.reduce((sum, row) => sum + countBytes(row), 0) - MAX_INDEX_BYTES;
  for (let index = fitted.length - 1; index >= 0 && excessBytes > 0; index -= 1) {
    const row = fitted[index];
    fitted[index] = omitNotes(row);
    excessBytes -= countBytes(row) - countBytes(fitted[index]);
  }
  while (excessBytes > 0) {
    excessBytes -= countBytes(fitted.pop()!);
  }
  return fitted;
}

function isDepletedByDeletions(rows: IndexedPatient[], changes: PatientChanges): boolean {
  const requiredRowCount = Math.min(MIN_INDEX_ROW_COUNT, changes.patient_count);
  return changes.deleted_ids.length > 0 && rows.length < requiredRowCount;
}

/**
 * Merge changes into rows, from which the deleted patients were already removed. Returns rows
 * itself if nothing changed, and null if the index must be downloaded again.
 */
export function applyPatientChanges(
  rows: IndexedPatient[],
  changes: PatientChanges,
): IndexedPatient[] | null {
  if (changes.changed_patients === null) {
    return null;
  }
  const changedIds = new Set(changes.changed_patients.map(({ id }) => id));
  const merged = [...changes.changed_patients, ...rows.filter(({ id }) => !changedIds.has(id))];
  if (isDepletedByDeletions(merged, changes)) {
    return null;
  }
  return changedIds.size === 0 ? rows : fitToStorage(sortPatients(merged, 'recent'));
}
