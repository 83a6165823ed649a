import type { PatientFields, PatientRead } from '@/api/generated/api.schemas';
import type { PhotoDraft } from '@/sync/upload';
import type { ClinicDate } from '@/utils/clinicTime';
import { listChangedFields, pickFields } from '@/utils/objects';
import { splitNameAndPhone } from '@/utils/patientSearch';
import { formatPhone, inferCountry, normalizePhone } from '@/utils/phone';
import { splitWords, trimToNull } from '@/utils/text';

export interface PatientValues {
  full_name: string;
  phone: string;
  email: string;
  country: string | null;
  birth_date: ClinicDate | null;
  clinical_notes: string;
  photos: PhotoDraft[];
}

/** The values of a new patient's form, prefilled with the search that did not find them. */
export function buildNewPatientValues(searchQuery = ''): PatientValues {
  const { name, phone } = splitNameAndPhone(searchQuery);
  return {
    full_name: name,
    phone,
    email: '',
    country: inferCountry(phone),
    birth_date: null,
    clinical_notes: '',
    photos: [],
  };
}

export function toPatientValues(patient: PatientRead): PatientValues {
  return {
    full_name: patient.full_name,
    phone: formatPhone(patient.phone ?? ''),
    email: patient.email ?? '',
    country: patient.country,
    birth_date: patient.birth_date,
    clinical_notes: patient.clinical_notes,
    photos: [],
  };
}

/** A number without a calling code belongs to the patient's country, or else to the clinic's. */
export function getPhoneCountry(patientCountry: string | null, timeZone: string): string | null {
  return patientCountry ?? (timeZone === 'Europe/Istanbul' ? 'TR' : null);
}

export function toPatientFields(values: PatientValues, timeZone: string): Required<PatientFields> {
  return {
    full_name: splitWords(values.full_name).join(' '),
    phone: trimToNull(normalizePhone(values.phone, getPhoneCountry(values.country, timeZone))),
    email: trimToNull(values.email),
    country: values.country,
    birth_date: values.birth_date,
    clinical_notes: values.clinical_notes.trim(),
  };
}

/** Only what the user edited. Normalizing another field could conflict with a teammate's edit. */
export function toChangedPatientFields(
  patient: PatientRead,
  values: PatientValues,
  timeZone: string,
): PatientFields {
  const changedFields = listChangedFields(toPatientValues(patient), values);
  return pickFields(toPatientFields(values, timeZone), changedFields);
}
