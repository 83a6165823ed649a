import { randomUUID } from 'node:crypto';

import type { PatientChanges, PatientRead } from '@/api/generated/api.schemas';

import { MEMBER_ID } from './builders';
import { server } from '../fakes/server';

export function buildPatient(overrides: Partial<PatientRead> = {}): PatientRead {
  return {
    id: randomUUID(),
    full_name: 'Jonas Weber',
    phone: null,
    email: null,
    country: null,
    birth_date: null,
    clinical_notes: '',
    photo_count: 0,
    created_by: MEMBER_ID,
    created_at: '2027-01-04T09:00:00.000001Z',
    updated_at: '2027-01-04T09:00:00.000001Z',
    last_active_at: '2027-01-04T09:00:00.000001Z',
    ...overrides,
  };
}

export function buildPatientChanges(overrides: Partial<PatientChanges> = {}): PatientChanges {
  return { revision: 1, patient_count: 0, changed_patients: [], deleted_ids: [], ...overrides };
}

export function addServerPatient(overrides: Partial<PatientRead> = {}): PatientRead {
  const patient = buildPatient(overrides);
  const patients = server.getCollection<PatientRead>('patients');
  patients.buildRow = buildPatient;
  patients.add(patient);
  return patient;
}
