import type { MutationOf } from '@/sync/mutation';
import { applyOverlay } from '@/sync/overlay';

import { buildTransaction } from '../support/builders';

const REQUESTED_AT = 100;
const row = buildTransaction({ amount: '100.00' });

function buildMutation(overrides: Partial<MutationOf<'transaction'>>): MutationOf<'transaction'> {
  return {
    id: 'mutation',
    queuedAt: 1,
    entity: 'transaction',
    action: 'create',
    record: row,
    previousValues: {},
    status: 'pending',
    ...overrides,
  };
}

it('lists a pending create once when the server already has it', () => {
  expect(applyOverlay([row], REQUESTED_AT, [buildMutation({})])).toEqual([
    { ...row, syncStatus: 'pending' },
  ]);
});

it('keeps an acknowledged create over data that was requested earlier', () => {
  const mutation = buildMutation({ status: 'acknowledged', acknowledgedAt: REQUESTED_AT + 1 });

  expect(applyOverlay([], REQUESTED_AT, [mutation])).toEqual([row]);
});

it('ignores an acknowledged create over data that was requested later', () => {
  const mutation = buildMutation({ status: 'acknowledged', acknowledgedAt: REQUESTED_AT - 1 });

  expect(applyOverlay([], REQUESTED_AT, [mutation])).toEqual([]);
});

it("combines a pending edit with a teammate's change to another field", () => {
  const mutation = buildMutation({
    action: 'update',
    record: { ...row, amount: '150.00' },
    previousValues: { amount: '100.00' },
  });

  const rows = applyOverlay([{ ...row, note: 'Receipt given' }], REQUESTED_AT, [mutation]);

  expect(rows).toMatchObject([{ amount: '150.00', note: 'Receipt given', syncStatus: 'pending' }]);
});

it.each([
  ['pending', ['deleting']],
  ['rejected', ['rejected']],
  ['acknowledged', []],
] as const)('shows a %s delete as %j', (status, expectedStatuses) => {
  const rows = applyOverlay([row], REQUESTED_AT, [buildMutation({ action: 'delete', status })]);

  expect(rows.map(({ syncStatus }) => syncStatus)).toEqual(expectedStatuses);
});
