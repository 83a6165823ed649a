import type { ActivityEventRead } from '@/api/generated/api.schemas';

import { MEMBER_ID } from './builders';

let lastEventId = 0;

export function buildActivityEvent(overrides: Partial<ActivityEventRead> = {}): ActivityEventRead {
  lastEventId += 1;
  return {
    id: lastEventId,
    at: '2027-01-22T11:20:00Z',
    actor_id: MEMBER_ID,
    actor_name: 'Selin Aydın',
    action: overrides.changed_fields ? 'update' : 'create',
    entity: 'transaction',
    entity_id: 'record-1',
    summary: '',
    changed_fields: [],
    old_values: null,
    new_values: { type: 'income', amount: '1500.00', currency: 'TRY' },
    patient_id: null,
    patient_name: null,
    old_patient_name: null,
    charge_currency: null,
    old_charge_currency: null,
    member_name: null,
    owner_type: null,
    owner_id: null,
    is_record_deleted: false,
    ...overrides,
  };
}
