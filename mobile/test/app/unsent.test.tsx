import { act, screen, waitFor } from '@testing-library/react-native';

import { errors } from '@/i18n/locales/en';
import { enqueueCreate } from '@/sync/mutationQueue';

import { buildError, server } from '../fakes/server';
import { buildTransaction } from '../support/builders';
import { pressButton, pressButtons } from '../support/interactions';
import { goOffline, listUnsentMutations } from '../support/queue';
import { renderApp } from '../support/renderApp';

it('lists an offline entry with its amount', async () => {
  await renderApp('/unsent');
  await act(goOffline);

  await act(() => enqueueCreate('transaction', buildTransaction()));

  expect(await screen.findByText('Consultation · +₺1,500')).toBeOnTheScreen();
});

describe('a rejected transaction', () => {
  beforeEach(async () => {
    server.setHandler('POST /transactions', () => buildError(422, 'validation_failed'));
    await renderApp('/unsent');
    await act(() => enqueueCreate('transaction', buildTransaction({ amount: '1500.00' })));
    await screen.findByText(errors.codes.validation_failed);
    server.setHandler('POST /transactions', (_request, applyDefault) => applyDefault());
  });

  it('is sent unchanged on Retry', async () => {
    await pressButton('Retry');

    await screen.findByText('Everything is sent');
    expect(server.transactions.rows).toMatchObject([{ amount: '1500.00' }]);
  });

  it('is stored once, with the correction, after Edit', async () => {
    await pressButtons('Edit', '9', '0', 'Save');

    await screen.findByText('Everything is sent');
    expect(server.transactions.rows).toMatchObject([{ amount: '90.00' }]);
  });

  it('is removed without being sent once Discard is confirmed', async () => {
    await pressButton('Discard');
    await screen.findByText('Discard this entry?');

    await pressButton('Discard');

    await waitFor(() => expect(listUnsentMutations()).toEqual([]));
    expect(server.transactions.rows).toEqual([]);
  });

  it('is kept if Discard is cancelled', async () => {
    await pressButtons('Discard', 'Cancel');

    expect(listUnsentMutations()).toMatchObject([{ status: 'rejected' }]);
  });
});
