import { onlineManager } from '@tanstack/react-query';

import type { PatientChanges } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/queryClient';
import { getServices } from '@/services/registry';
import { invalidateEntity } from '@/sync/invalidation';
import { patientIndexOptions } from '@/sync/patientIndex';

import { server } from '../fakes/server';
import { buildTransaction } from '../support/builders';
import { addServerPatient, buildPatient, buildPatientChanges } from '../support/patients';
import { restartApp, startTestSession } from '../support/session';

const PATIENT_ID = 'patient-jonas';

function listIndexedNames() {
  const index = queryClient.getQueryData(patientIndexOptions.queryKey);
  return index?.value.map((patient) => patient.full_name);
}

async function announceChanges(changes: Partial<PatientChanges>) {
  const data = buildPatientChanges(changes);
  server.setHandler('GET /patients/changes', () => ({ status: 200, data }));
  invalidateEntity('patient');
  await jest.advanceTimersByTimeAsync(1_000);
}

async function restartOffline() {
  onlineManager.setOnline(false);
  await restartApp();
}

beforeEach(async () => {
  jest.useFakeTimers();
  addServerPatient({ id: PATIENT_ID, full_name: 'Jonas Weber' });
  await startTestSession();
  await jest.advanceTimersByTimeAsync(1_000);
});

it('is available after an offline restart', async () => {
  await restartOffline();

  expect(listIndexedNames()).toEqual(['Jonas Weber']);
});

it('applies a change without downloading the list again', async () => {
  await announceChanges({
    changed_patients: [buildPatient({ id: PATIENT_ID, full_name: 'Jonas Braun' })],
  });

  expect(listIndexedNames()).toEqual(['Jonas Braun']);
  expect(server.listRequests('GET /patients')).toHaveLength(1);
});

it('continues from its stored revision after a restart', async () => {
  await announceChanges({ revision: 42, changed_patients: [buildPatient()] });

  await restartApp();
  await jest.advanceTimersByTimeAsync(1_000);

  const request = server.listRequests('GET /patients/changes').at(-1);
  expect(request?.params).toEqual({ since_revision: 42 });
});

it('stops downloading once it is full', async () => {
  server.setHandler('GET /patients', () => ({
    status: 200,
    data: { items: Array.from({ length: 200 }, () => buildPatient()), next_cursor: 'next' },
  }));

  await announceChanges({ changed_patients: null, patient_count: 20_000 });

  expect(listIndexedNames()).toHaveLength(2_200);
});

describe('when a teammate deletes a patient', () => {
  it('removes them from the stored index', async () => {
    await announceChanges({ deleted_ids: [PATIENT_ID] });

    await restartOffline();

    expect(listIndexedNames()).toEqual([]);
  });

  it('drops a cached list that names them', async () => {
    const queryKey = ['transactions', 'list', 'latest'] as const;
    const value = [buildTransaction({ patient_id: PATIENT_ID, patient_name: 'Jonas Weber' })];
    queryClient.setQueryData(queryKey, { value, requestedAt: 1 });

    await announceChanges({ deleted_ids: [PATIENT_ID] });

    expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  });

  it('clears the image cache', async () => {
    await announceChanges({ deleted_ids: [PATIENT_ID] });

    expect(getServices().photoStore.clearImageCache).toHaveBeenCalledTimes(1);
  });
});
