import { randomUUID } from 'node:crypto';

import type { MeRead, ShortcutRead, TransactionRead } from '@/api/generated/api.schemas';

export const MEMBER_ID = 'member-selin';

export function buildMe(): MeRead {
  return {
    member: {
      id: MEMBER_ID,
      clinic_id: 'clinic-marmara',
      name: 'Selin Aydın',
      email: 'selin@marmara.example',
      role: 'admin',
      active: true,
      has_signed_in: true,
      locale: 'en',
      theme: 'system',
    },
    clinic: {
      id: 'clinic-marmara',
      name: 'Marmara Clinic',
      default_currency: 'TRY',
      enabled_currencies: ['TRY', 'EUR', 'USD', 'GBP'],
      time_zone: 'Europe/Istanbul',
      status: 'active',
      trial_ends_at: '2027-01-15T09:00:00Z',
      created_at: '2027-01-01T09:00:00Z',
    },
    support_email: 'support@vezne.example',
  };
}

export function buildShortcut(overrides: Partial<ShortcutRead> = {}): ShortcutRead {
  return {
    id: randomUUID(),
    label: 'Consultation',
    type: 'income',
    amount: '1500.00',
    currency: 'TRY',
    payment_method: 'cash',
    icon: 'stethoscope',
    color: 'blue',
    sort: 0,
    ...overrides,
  };
}

export function buildTransaction(overrides: Partial<TransactionRead> = {}): TransactionRead {
  return {
    id: randomUUID(),
    type: 'income',
    amount: '1500.00',
    currency: 'TRY',
    occurred_at: '2027-01-22T11:20:00Z',
    payment_method: 'cash',
    operation_label: 'Consultation',
    note: null,
    admin_only: false,
    patient_id: null,
    patient_name: null,
    shortcut_id: null,
    charge_id: null,
    applied_amount: null,
    recurring_rule_id: null,
    photo_count: 0,
    created_by: MEMBER_ID,
    created_at: '2027-01-22T11:20:00Z',
    deleted_at: null,
    ...overrides,
  };
}
