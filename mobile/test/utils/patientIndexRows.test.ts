import { randomUUID } from 'node:crypto';

import type { PatientRead } from '@/api/generated/api.schemas';
import { applyPatientChanges, fitToStorage } from '@/utils/patientIndexRows';

import { buildPatient, buildPatientChanges } from '../support/patients';

function buildRows(rowCount: number, overrides: Partial<PatientRead> = {}) {
  return Array.from({ length: rowCount }, () =>
    buildPatient({
      full_name: 'Ayşe Nur Karaosmanoğlu',
      phone: '+905320000001',
      email: 'ayse.karaosmanoglu@mail.example',
      country: 'TR',
      birth_date: '1985-06-01',
      created_by: randomUUID(),
      ...overrides,
    }),
  );
}

describe('fitToStorage', () => {
  const longNotes = { clinical_notes: 'ş'.repeat(1_000) };

  it('keeps 2,200 patients however long their notes are', () => {
    expect(fitToStorage(buildRows(2_400, longNotes))).toHaveLength(2_200);
  });

  it('omits the notes of the least recent patients first', () => {
    const rows = fitToStorage(buildRows(2_200, longNotes));

    expect(rows[0]).toMatchObject(longNotes);
    expect(rows.at(-1)).toMatchObject({ clinical_notes: '', areNotesOmitted: true });
  });

  it('stays within 1.2 MB with the longest names', () => {
    const rows = fitToStorage(buildRows(2_200, { full_name: '王'.repeat(200) }));

    expect(Buffer.byteLength(JSON.stringify(rows))).toBeLessThanOrEqual(1_200_000);
  });
});

describe('applyPatientChanges', () => {
  it('replaces a changed patient and sorts by recent activity', () => {
    const [first, second] = buildRows(2);
    const changed = { ...second, last_active_at: '2027-01-22T09:00:00Z' };

    const rows = applyPatientChanges(
      [first, second],
      buildPatientChanges({ changed_patients: [changed] }),
    );

    expect(rows).toEqual([changed, first]);
  });

  it.each([
    [2_000, 5_000, false],
    [1_999, 5_000, true],
    [1_999, 1_999, false],
  ])(
    'a deletion that leaves %i of %i patients needs a download: %s',
    (rowCount, patientCount, expected) => {
      const changes = buildPatientChanges({
        deleted_ids: ['deleted'],
        patient_count: patientCount,
      });

      expect(applyPatientChanges(buildRows(rowCount), changes) === null).toBe(expected);
    },
  );
});
