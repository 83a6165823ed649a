import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { enqueueCreate } from '@/sync/mutationQueue';

import { buildError, server } from '../fakes/server';
import { buildTransaction, MEMBER_ID } from '../support/builders';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { buildCurrencyReport, buildReport } from '../support/reportBuilders';

function serveReport(report = buildReport()) {
  server.setHandler('GET /reports', () => ({ status: 200, data: report }));
}

function listRequestedPeriods() {
  return server.listRequests('GET /reports').map(({ params }) => `${params.period} ${params.date}`);
}

beforeEach(() => serveReport());

it('compares net, income and expense with the previous month', async () => {
  await renderApp('/reports');

  expect(await screen.findByText('₺200 more than December')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Income/ })).toHaveTextContent(/\+₺500.*\+50\.0%/);
  expect(screen.getByRole('button', { name: /^Expense/ })).toHaveTextContent(/\+₺300.*—/);
});

it('gives the chart a text equivalent', async () => {
  await renderApp('/reports');

  const name = 'Chart of income and expense. Saturday, 2 January: income ₺1,500, expense ₺300';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

it('shows the cash in the drawer for the chosen currency', async () => {
  const currencies = [buildCurrencyReport(), buildCurrencyReport({ currency: 'EUR' })];
  serveReport(buildReport({ currencies }));
  await renderApp('/reports');

  await userEvent.press(await screen.findByRole('radio', { name: /EUR net/ }));

  expect(screen.getByText('The drawer should be up by €1,200')).toBeOnTheScreen();
});

it('cannot step into the future', async () => {
  await renderApp('/reports');

  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
});

it('steps back from the day that a link opened', async () => {
  await renderApp('/reports?period=day&date=2027-01-01');

  await pressButton('Previous period');

  await waitFor(() => expect(listRequestedPeriods()).toEqual(['day 2027-01-01', 'day 2026-12-31']));
});

it.each([
  [/^Expense/, { type: 'expense' }],
  [/^Consultation/, { type: 'income', operation_label: 'Consultation' }],
  [/^Cash/, { payment_method: 'cash' }],
  [/Selin Aydın/, { created_by: MEMBER_ID }],
])('opens the transactions behind the row %s', async (rowName, filters) => {
  await renderApp('/reports');

  await pressButton(rowName);

  const expected = {
    start_date: '2027-01-01',
    end_date: '2027-01-31',
    currency: 'TRY',
    ...filters,
  };
  await waitFor(() =>
    expect(server.listRequests('GET /transactions').at(-1)?.params).toMatchObject(expected),
  );
});

it('says that an unsent transaction is not counted', async () => {
  server.setHandler('POST /transactions', () => buildError(403, 'forbidden'));
  await renderApp('/reports');

  await act(() => enqueueCreate('transaction', buildTransaction()));

  expect(await screen.findByText('1 unsent entry is not counted yet.')).toBeOnTheScreen();
});

describe('for an assistant', () => {
  beforeEach(() => {
    server.me.member.role = 'assistant';
  });

  it('requests today, whatever a link asks for', async () => {
    await renderApp('/reports?period=year&date=2026-01-01');

    expect(listRequestedPeriods()).toEqual(['day 2027-01-22']);
  });

  it('offers no other period and no export', async () => {
    await renderApp('/reports');

    expect(screen.queryByLabelText(/^(Period|Previous period|Export to Excel)$/)).toBeNull();
  });
});
