import * as fc from 'fast-check';

import type { TransactionRead } from '@/api/generated/api.schemas';
import { enqueueCreate, enqueueDelete, enqueueUpdate } from '@/sync/mutationQueue';
import { endSession } from '@/sync/sessionLifecycle';

import { server } from '../fakes/server';
import { buildTransaction } from '../support/builders';
import { advancePastRetries, goOffline, goOnline } from '../support/queue';
import { restartApp, startTestSession } from '../support/session';

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'create',
    'create',
    'update',
    'update',
    'delete',
    'restart',
    'offline',
    'online',
    'wait',
  ),
  recordIndex: fc.nat(),
});
const faultArbitrary = fc.constantFrom(
  'none',
  'lostRequest',
  'lostResponse',
  'slowResponse',
  '500',
  '503',
  '504AfterCommit',
);

/** Five 500s in a row reject a mutation by design, which mutationQueue.test.ts covers. */
const faultsArbitrary = fc
  .array(faultArbitrary, { maxLength: 40, size: 'max' })
  .filter((faults) => !faults.join().includes('500,500,500,500,500'));

function injectFaults(faults: string[]) {
  const remainingFaults = [...faults];
  server.setHandler('*', async ({ method }, applyDefault) => {
    const fault = method === 'GET' ? 'none' : remainingFaults.shift();
    if (fault === 'lostRequest') {
      return null;
    }
    if (fault === '500' || fault === '503') {
      return { status: Number(fault) };
    }
    const response = applyDefault();
    if (fault === 'slowResponse') {
      await new Promise((resolve) => setTimeout(resolve, 5_000));
    }
    if (fault === '504AfterCommit') {
      return { status: 504 };
    }
    return fault === 'lostResponse' ? null : response;
  });
}

/** Run steps against the real queue. Returns what the server must end up with. */
async function runSteps(steps: { action: string; recordIndex: number }[]) {
  const rows: TransactionRead[] = [];
  const writes: string[] = [];
  for (const [stepIndex, { action, recordIndex }] of steps.entries()) {
    const index = recordIndex % rows.length;
    const amount = `${stepIndex + 1}.00`;
    if (action === 'create') {
      rows.push(buildTransaction({ amount }));
      writes.push('POST /transactions');
      await enqueueCreate('transaction', rows[rows.length - 1]);
    } else if (action === 'update' && rows.length > 0) {
      writes.push(`PATCH /transactions/${rows[index].id}`);
      await enqueueUpdate('transaction', rows[index], { amount });
      rows[index] = { ...rows[index], amount };
    } else if (action === 'delete' && rows.length > 0) {
      writes.push(`DELETE /transactions/${rows[index].id}`);
      await enqueueDelete('transaction', rows.splice(index, 1)[0]);
    } else if (action === 'restart') {
      await restartApp();
    } else if (action === 'offline') {
      goOffline();
    } else {
      await (action === 'online' ? goOnline() : jest.advanceTimersByTimeAsync(1_000));
    }
  }
  return { rows, writes };
}

it('applies each write exactly once and in order, under faults and restarts', async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    faultsArbitrary,
    async (steps, faults) => {
      await endSession();
      server.reset();
      await startTestSession();
      injectFaults(faults);

      const expected = await runSteps(steps);
      await goOnline();
      await advancePastRetries(faults.length);

      expect({ rows: server.transactions.rows, writes: server.appliedWrites }).toEqual(expected);
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 150 });
});
