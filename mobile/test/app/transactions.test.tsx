import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { ActivityEventRead, TransactionRead } from '@/api/generated/api.schemas';
import { enqueueCreate, enqueueUpdate } from '@/sync/mutationQueue';

import { buildError, server } from '../fakes/server';
import { buildActivityEvent } from '../support/activityEvents';
import { buildTransaction } from '../support/builders';
import { pressButton, pressButtons } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const YESTERDAY = '2027-01-21T11:20:00Z';

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

async function findDayTotals() {
  const totals = await screen.findAllByLabelText(/^Net: /);
  return totals.map((total) => total.props['aria-label']);
}

describe('the list', () => {
  it('totals each day per currency for an administrator', async () => {
    server.transactions.add(
      buildTransaction({ amount: '1000.00', currency: 'EUR' }),
      buildTransaction({ amount: '1000.00' }),
      buildTransaction({ amount: '1200.00', type: 'expense' }),
      buildTransaction({ amount: '70.00', occurred_at: YESTERDAY }),
    );

    await renderApp('/transactions');

    expect(await findDayTotals()).toEqual(['Net: −₺200, +€1,000', 'Net: +₺70']);
  });

  it('totals only today for an assistant', async () => {
    server.me.member.role = 'assistant';
    server.transactions.add(
      buildTransaction({ amount: '50.00' }),
      buildTransaction({ amount: '70.00', occurred_at: YESTERDAY }),
    );

    await renderApp('/transactions');

    expect(await findDayTotals()).toEqual(['Net: +₺50']);
  });

  it('does not total a day that continues on the next page', async () => {
    const items = [
      buildTransaction({ amount: '50.00' }),
      buildTransaction({ occurred_at: YESTERDAY }),
    ];
    server.setHandler('GET /transactions', ({ params }) =>
      params.cursor ? null : { status: 200, data: { items, next_cursor: 'page-2' } },
    );

    await renderApp('/transactions');

    expect(await findDayTotals()).toEqual(['Net: +₺50']);
  });

  it("sends the route's filters to the server", async () => {
    await renderApp('/transactions?currency=EUR&automatic=true&operation_label=');

    await screen.findByText('No matching transactions');

    expect(server.listRequests('GET /transactions').map(({ params }) => params)).toContainEqual({
      currency: 'EUR',
      automatic: true,
      operation_label: '',
      cursor: null,
    });
  });

  it('does not request the previous search text after the filters are cleared', async () => {
    await renderApp('/transactions?currency=EUR&q=Botox');
    await screen.findByText('No matching transactions');

    await pressButton('Show all transactions');
    await screen.findByText('No transactions yet');

    const sentParams = server.listRequests('GET /transactions').map(({ params }) => params);
    expect(sentParams).not.toContainEqual({ q: 'Botox', cursor: null });
  });

  it('shows only the queued entries that match the filters', async () => {
    server.setHandler('POST /transactions', () => null);
    await renderApp('/transactions?currency=EUR');

    await act(async () => {
      await enqueueCreate('transaction', buildTransaction({ currency: 'GBP' }));
      await enqueueCreate('transaction', buildTransaction({ currency: 'EUR' }));
    });

    expect(await screen.findByRole('button', { name: /Pending sync/ })).toHaveTextContent(/€1,500/);
  });

  it('says that an offline search without matches covered only this phone', async () => {
    server.transactions.add(buildTransaction());
    await renderApp('/transactions');
    await act(() => onlineManager.setOnline(false));

    await userEvent.paste(screen.getByRole('searchbox'), 'Botox');

    expect(await screen.findByText('No matches on this phone')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  async function renderDetail(fields: Partial<TransactionRead> = {}) {
    const transaction = buildTransaction({ id: 'transaction-1', ...fields });
    server.transactions.add({ ...transaction });
    await renderApp('/transactions/transaction-1');
    await screen.findByText('Recorded by');
    return transaction;
  }

  it("lets an assistant neither edit nor delete a teammate's transaction", async () => {
    server.me.member.role = 'assistant';

    await renderDetail({ created_by: 'member-can' });

    expect(queryButton(/^(Edit|Delete transaction)$/)).toBeNull();
  });

  it('lets an assistant delete their own transaction after confirming', async () => {
    server.me.member.role = 'assistant';
    await renderDetail();

    await pressButtons('Delete transaction', 'Delete');

    await waitFor(() => expect(server.transactions.rows).toEqual([]));
  });

  it.each(['Edit', 'Delete transaction'])('disables %s in a read-only clinic', async (name) => {
    server.me.clinic.status = 'read_only';

    await renderDetail();

    expect(queryButton(name)).toBeDisabled();
  });

  it('becomes editable again when an administrator restores it', async () => {
    server.setHandler('POST /transactions/transaction-1/restore', () => ({
      status: 200,
      data: Object.assign(server.transactions.rows[0], { deleted_at: null }),
    }));
    await renderDetail({ deleted_at: YESTERDAY });

    await pressButton('Restore transaction');

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeEnabled();
  });

  it('offers an assistant no action on a deleted transaction', async () => {
    server.me.member.role = 'assistant';

    await renderDetail({ deleted_at: YESTERDAY });

    expect(queryButton(/^(Edit|Delete transaction|Restore transaction)$/)).toBeNull();
  });

  it('links a rejected change to its reason', async () => {
    server.setHandler('PATCH /transactions/transaction-1', () => buildError(403, 'forbidden'));
    const transaction = await renderDetail();
    await act(() => enqueueUpdate('transaction', transaction, { note: 'Paid' }));

    await pressButton(/^Not saved/);

    expect(await screen.findByText(/You don’t have permission/)).toBeOnTheScreen();
  });
});

describe('Restore in the activity log', () => {
  it.each([
    { role: 'admin', isStillDeleted: true, expectedCount: 1 },
    { role: 'admin', isStillDeleted: false, expectedCount: 0 },
    { role: 'assistant', isStillDeleted: true, expectedCount: 0 },
  ] as const)(
    'appears $expectedCount times for $role when isStillDeleted is $isStillDeleted',
    async ({ role, isStillDeleted, expectedCount }) => {
      server.me.member.role = role;
      server
        .getCollection<ActivityEventRead>('activity-events')
        .add(buildActivityEvent({ action: 'delete', is_record_deleted: isStillDeleted }));

      await renderApp('/activity');
      await screen.findByText(/deleted income of ₺1,500/);

      expect(screen.queryAllByRole('button', { name: 'Restore' })).toHaveLength(expectedCount);
    },
  );
});
