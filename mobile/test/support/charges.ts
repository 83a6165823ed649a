import { randomUUID } from 'node:crypto';

import type { ChargeRead } from '@/api/generated/api.schemas';

import { MEMBER_ID } from './builders';

export function buildCharge(overrides: Partial<ChargeRead> = {}): ChargeRead {
  return {
    id: randomUUID(),
    patient_id: 'patient-jonas',
    label: 'Hair transplant',
    amount: '3000.00',
    currency: 'EUR',
    shortcut_id: null,
    note: null,
    paid_amount: '0.00',
    balance: '3000.00',
    payments: {},
    photo_count: 0,
    created_by: MEMBER_ID,
    created_at: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}
