import type {
  AppointmentCreate,
  AppointmentRead,
  ChargeCreate,
  ChargeRead,
  PatientCreate,
  PatientRead,
  ProfileFields,
  ProfileRead,
  TransactionCreate,
  TransactionRead,
} from '@/api/generated/api.schemas';
import type { QueryRoot } from '@/api/queryClient';

/** The record type of each entity that can be written offline. */
export interface QueuedRecords {
  transaction: TransactionRead;
  patient: PatientRead;
  appointment: AppointmentRead;
  charge: ChargeRead;
  /** Only deletions are queued here. Uploads have their own queue. */
  photo: { id: string; owner_id: string };
  profile: ProfileRead;
}

export type QueuedEntity = keyof QueuedRecords;

interface EntityConfig<Body> {
  path: string;
  queryRoot: QueryRoot;
  /** The fields that requests carry. A record's other fields are for display. */
  writableFields: (keyof Body & string)[];
  /** Fields that are sent, and that conflict, as one value. */
  fieldGroup?: (keyof Body & string)[];
}

export const ENTITY_CONFIGS: Record<QueuedEntity, EntityConfig<Record<string, unknown>>> = {
  transaction: {
    path: '/transactions',
    queryRoot: 'transactions',
    writableFields: [
      'type',
      'amount',
      'currency',
      'occurred_at',
      'payment_method',
      'operation_label',
      'note',
      'admin_only',
      'patient_id',
      'shortcut_id',
      'charge_id',
      'applied_amount',
    ],
    fieldGroup: ['type', 'amount', 'currency', 'applied_amount'],
  } satisfies EntityConfig<TransactionCreate>,
  patient: {
    path: '/patients',
    queryRoot: 'patients',
    writableFields: ['full_name', 'phone', 'email', 'country', 'birth_date', 'clinical_notes'],
  } satisfies EntityConfig<PatientCreate>,
  appointment: {
    path: '/appointments',
    queryRoot: 'appointments',
    writableFields: [
      'kind',
      'starts_at',
      'ends_at',
      'status',
      'patient_id',
      'note',
      'reminder_minutes',
    ],
    fieldGroup: ['starts_at', 'ends_at'],
  } satisfies EntityConfig<AppointmentCreate>,
  charge: {
    path: '/charges',
    queryRoot: 'charges',
    writableFields: ['patient_id', 'label', 'amount', 'currency', 'shortcut_id', 'note'],
  } satisfies EntityConfig<ChargeCreate>,
  photo: { path: '/photos', queryRoot: 'photos', writableFields: [] },
  profile: {
    path: '/me',
    queryRoot: 'me',
    writableFields: ['name', 'locale', 'theme'],
  } satisfies EntityConfig<ProfileFields>,
};
