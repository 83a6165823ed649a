import { Action, type ActivityEventRead, Entity, Locale } from '@/api/generated/api.schemas';
import { describeChanges } from '@/components/activity/describeChanges';
import {
  describeAction,
  getActorName,
  listRecordDetails,
} from '@/components/activity/describeEvent';
import { getRecordPath } from '@/components/activity/eventRecords';
import { i18n } from '@/i18n';

import { buildActivityEvent } from '../support/activityEvents';

type EventFields = Partial<ActivityEventRead>;

const EXPENSE = { type: 'expense', amount: '24000.50', currency: 'TRY' } as const;

function buildContext(locale: Locale = 'en') {
  return { t: i18n.getFixedT(locale), locale, timeZone: 'Europe/Istanbul' };
}

function buildSentence(fields: EventFields, locale: Locale) {
  const event = buildActivityEvent({ actor_name: 'Elif', ...fields });
  const context = buildContext(locale);
  return `${getActorName(event, context.t)} ${describeAction(event, context)}`;
}

describe('the sentence of an event', () => {
  it.each<[string, string, EventFields]>([
    ['Elif recorded income of ₺1,500', 'Elif ₺1.500 gelir kaydetti', {}],
    [
      'Automatic expense of ₺24,000.50 was recorded',
      'Otomatik olarak ₺24.000,50 gider kaydedildi',
      { actor_id: null, new_values: EXPENSE },
    ],
    [
      'Former member deleted an expense of ₺24,000.50',
      'Eski üye ₺24.000,50 tutarındaki gideri sildi',
      { actor_name: null, action: 'delete', old_values: EXPENSE, new_values: null },
    ],
    [
      'Elif restored income of ₺1,500',
      'Elif ₺1.500 tutarındaki geliri geri yükledi',
      { changed_fields: ['deleted_at'] },
    ],
    [
      'Elif added Seán O’Neill as a patient',
      'Elif bir hasta ekledi: Seán O’Neill',
      { entity: 'patient', patient_name: 'Seán O’Neill' },
    ],
    [
      'Elif added a patient who was later deleted',
      'Elif sonradan silinen bir hastayı ekledi',
      { entity: 'patient', patient_name: null },
    ],
    [
      'Elif cancelled a surgery',
      'Elif bir ameliyat randevusunu iptal etti',
      {
        entity: 'appointment',
        changed_fields: ['status'],
        new_values: { kind: 'surgery', status: 'cancelled' },
      },
    ],
    [
      'Elif reordered the shortcuts',
      'Elif kısayolların sırasını değiştirdi',
      { entity: 'shortcut', changed_fields: ['sort'] },
    ],
    [
      'Elif paused the recurring rule “Kira”',
      'Elif “Kira” düzenli işlemini duraklattı',
      {
        entity: 'recurring_rule',
        summary: 'Kira',
        changed_fields: ['active'],
        new_values: { active: false },
      },
    ],
    [
      'Elif deactivated Can',
      'Elif bir üyenin erişimini kapattı: Can',
      {
        entity: 'member',
        member_name: 'Can',
        changed_fields: ['active'],
        new_values: { active: false },
      },
    ],
    [
      'Vezne activated the clinic',
      'Vezne kliniği etkinleştirdi',
      { entity: 'clinic', actor_id: null, changed_fields: ['status'] },
    ],
    [
      'Elif exported all of the clinic’s data',
      'Elif kliniğin tüm verilerini dışa aktardı',
      { entity: 'export', summary: 'clinic' },
    ],
  ])('reads "%s" and "%s"', (english, turkish, fields) => {
    expect([buildSentence(fields, 'en'), buildSentence(fields, 'tr')]).toEqual([english, turkish]);
  });

  it.each(Object.values(Locale))('has a text for every entity and action in %s', (locale) => {
    const sentences = Object.values(Entity).flatMap((entity) =>
      Object.values(Action).map((action) =>
        buildSentence({ entity, action, new_values: { ...EXPENSE, kind: 'surgery' } }, locale),
      ),
    );

    expect(sentences.join('\n')).not.toMatch(/activity\.|undefined|\{\{/);
  });
});

describe('describeChanges', () => {
  it.each<[string, EventFields]>([
    [
      'Amount: €2,000 → £2,400',
      {
        changed_fields: ['amount', 'currency', 'shortcut_id'],
        old_values: { amount: '2000.00', currency: 'EUR' },
        new_values: { amount: '2400.00', currency: 'GBP' },
      },
    ],
    [
      'Applied amount: €580 → €600',
      {
        changed_fields: ['applied_amount'],
        old_values: { applied_amount: '580.00' },
        new_values: { applied_amount: '600.00' },
        old_charge_currency: 'EUR',
        charge_currency: 'EUR',
      },
    ],
    [
      'Date: 1 Jan 2027, 00:30 → 2 Jan 2027, 12:00',
      {
        changed_fields: ['occurred_at'],
        old_values: { occurred_at: '2026-12-31T21:30:00Z' },
        new_values: { occurred_at: '2027-01-02T09:00:00Z' },
      },
    ],
    [
      'Note: None → “Paid”',
      { changed_fields: ['note'], old_values: { note: null }, new_values: { note: 'Paid' } },
    ],
    [
      'Patient: Deleted patient → Jonas Weber',
      {
        changed_fields: ['patient_id'],
        old_values: { patient_id: 'patient-1' },
        new_values: { patient_id: 'patient-2' },
        patient_name: 'Jonas Weber',
      },
    ],
    [
      'Changed: Phone, Clinical notes',
      { entity: 'patient', changed_fields: ['phone', 'clinical_notes'], new_values: {} },
    ],
  ])('returns "%s"', (expectedLine, fields) => {
    expect(describeChanges(buildActivityEvent(fields), buildContext())).toEqual([expectedLine]);
  });
});

describe('listRecordDetails', () => {
  it.each<[string[], EventFields]>([
    [['Botox', 'Deleted patient'], { summary: 'Botox', patient_id: 'patient-1' }],
    [
      ['22 Mar 2027, 10:00'],
      { entity: 'appointment', new_values: { starts_at: '2027-03-22T07:00:00Z' } },
    ],
    [
      ['1 Dec 2026 – 31 Dec 2026'],
      {
        entity: 'export',
        summary: 'transactions',
        new_values: { start_date: '2026-12-01', end_date: '2026-12-31' },
      },
    ],
  ])('returns %j', (expectedDetails, fields) => {
    expect(listRecordDetails(buildActivityEvent(fields), buildContext())).toEqual(expectedDetails);
  });
});

describe('getRecordPath', () => {
  it('opens a deleted transaction', () => {
    const event = buildActivityEvent({ is_record_deleted: true });

    expect(getRecordPath(event, false)).toBe('/transactions/record-1');
  });

  it('has no path for a deleted patient', () => {
    const event = buildActivityEvent({ entity: 'patient', is_record_deleted: true });

    expect(getRecordPath(event, true)).toBeUndefined();
  });

  it("opens a photo's owner", () => {
    const event = buildActivityEvent({
      entity: 'photo',
      owner_type: 'charge',
      owner_id: 'charge-1',
    });

    expect(getRecordPath(event, false)).toBe('/charges/charge-1');
  });

  it.each([
    [true, '/staff/record-1'],
    [false, undefined],
  ])('opens a member only for an administrator (isAdmin: %s)', (isAdmin, expectedPath) => {
    expect(getRecordPath(buildActivityEvent({ entity: 'member' }), isAdmin)).toBe(expectedPath);
  });
});
