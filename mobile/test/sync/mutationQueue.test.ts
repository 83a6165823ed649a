import type { PatientRead } from '@/api/generated/api.schemas';
import { resolveConflict } from '@/sync/conflicts';
import { discardMutation, enqueueCreate, enqueueDelete, enqueueUpdate } from '@/sync/mutationQueue';

import { buildError, server } from '../fakes/server';
import { getFakeSocket } from '../fakes/socket';
import { buildTransaction } from '../support/builders';
import { advancePastRetries, goOffline, goOnline, listUnsentMutations } from '../support/queue';
import { restartApp, startTestSession } from '../support/session';

const transaction = buildTransaction({ id: 'a', amount: '100.00', note: 'Original' });

beforeEach(async () => {
  jest.useFakeTimers();
  await startTestSession();
});

it('replays in order after a restart', async () => {
  goOffline();
  await enqueueCreate('transaction', transaction);
  await enqueueUpdate('transaction', transaction, { amount: '150.00' });
  await enqueueCreate('transaction', buildTransaction({ id: 'b' }));
  await restartApp();

  await goOnline();

  expect(server.transactions.rows).toMatchObject([{ id: 'a', amount: '150.00' }, { id: 'b' }]);
});

it('stores both of two payments once when the first response is lost', async () => {
  server.setHandler('POST /transactions', (_request, applyDefault) => {
    const response = applyDefault();
    return server.listRequests('POST /transactions').length === 1 ? null : response;
  });

  await enqueueCreate('transaction', transaction);
  await enqueueCreate('transaction', buildTransaction({ id: 'b' }));
  await advancePastRetries();

  expect(server.transactions.rows.map(({ id }) => id)).toEqual(['a', 'b']);
});

it('sends the money fields together, with the values that the user saw', async () => {
  await enqueueUpdate('transaction', transaction, { amount: '150.00', note: 'Original' });
  await advancePastRetries();

  const unchanged = { type: 'income', currency: 'TRY', applied_amount: null };
  expect(server.listRequests('PATCH /transactions/a')[0].body).toEqual({
    ...unchanged,
    amount: '150.00',
    expected_values: { ...unchanged, amount: '100.00' },
  });
});

it.each([
  [408, 'pending'],
  [429, 'pending'],
  [502, 'pending'],
  [503, 'pending'],
  [504, 'pending'],
  [403, 'rejected'],
  [422, 'rejected'],
  [500, 'rejected'],
])('leaves a mutation that always gets %d %s', async (status, expectedStatus) => {
  server.setHandler('POST /transactions', () => ({ status }));

  await enqueueCreate('transaction', transaction);
  await advancePastRetries(8);

  expect(listUnsentMutations()).toMatchObject([{ status: expectedStatus }]);
});

it('treats the deletion of a missing record as done', async () => {
  server.setHandler('DELETE /transactions/a', () => buildError(404, 'not_found'));

  await enqueueDelete('transaction', transaction);
  await advancePastRetries();

  expect(listUnsentMutations()).toEqual([]);
});

it('sends a rejected create again with the correction from an edit', async () => {
  server.setHandler('POST /transactions', ({ body }, applyDefault) =>
    body.amount === '100.00' ? buildError(422, 'validation_failed') : applyDefault(),
  );
  await enqueueCreate('transaction', transaction);
  await advancePastRetries();

  await enqueueUpdate('transaction', transaction, { amount: '150.00' });
  await advancePastRetries();

  expect(server.transactions.rows).toMatchObject([{ amount: '150.00' }]);
});

it('sends what a read-only clinic rejected once the clinic is activated', async () => {
  server.me.clinic.status = 'read_only';
  server.setHandler('POST /transactions', (_request, applyDefault) =>
    server.me.clinic.status === 'read_only' ? buildError(403, 'clinic_read_only') : applyDefault(),
  );
  await enqueueCreate('transaction', transaction);
  await advancePastRetries();

  server.me.clinic.status = 'active';
  getFakeSocket().receiveEvent('activity.created', { entity: 'clinic' });
  await advancePastRetries();

  expect(server.transactions.rows).toHaveLength(1);
});

describe('when a new patient is rejected', () => {
  beforeEach(async () => {
    server.setHandler('POST /patients', () => buildError(422, 'validation_failed'));
    await enqueueCreate('patient', { id: 'patient' } as PatientRead);
    await enqueueCreate('transaction', buildTransaction({ id: 'linked', patient_id: 'patient' }));
    await enqueueCreate('transaction', buildTransaction({ id: 'independent' }));
    await advancePastRetries();
  });

  it('holds back only the payment that links to the patient', () => {
    expect(server.transactions.rows.map(({ id }) => id)).toEqual(['independent']);
  });

  it('sends that payment once the patient is discarded', async () => {
    await discardMutation(listUnsentMutations()[0]);
    await advancePastRetries();

    expect(server.transactions.rows.map(({ id }) => id)).toEqual(['independent', 'linked']);
  });
});

describe('when the note of an edit conflicts', () => {
  it.each([
    ['mine', { note: 'Mine', payment_method: 'card' }],
    ['theirs', { note: 'Theirs', payment_method: 'card' }],
    ['both', { note: 'Theirs\n\nMine', payment_method: 'card' }],
  ] as const)('choosing %s stores %j', async (choice, expectedValues) => {
    const currentRecord = { ...transaction, note: 'Theirs' };
    const conflict = buildError(409, 'edit_conflict', {
      conflicting_fields: ['note'],
      current_record: currentRecord,
    });
    server.transactions.add(currentRecord);
    server.setHandler('PATCH /transactions/a', ({ body }, applyDefault) =>
      JSON.stringify(body.expected_values).includes('Original') ? conflict : applyDefault(),
    );
    await enqueueUpdate('transaction', transaction, { note: 'Mine', payment_method: 'card' });
    await advancePastRetries();

    await resolveConflict(listUnsentMutations()[0], { note: choice });
    await advancePastRetries();

    expect(server.transactions.rows).toMatchObject([expectedValues]);
  });
});
