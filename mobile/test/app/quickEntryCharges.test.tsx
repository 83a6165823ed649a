import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { server } from '../fakes/server';
import { buildShortcut, buildTransaction } from '../support/builders';
import { buildCharge } from '../support/charges';
import { pressButton, pressButtons } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const charge = buildCharge({ shortcut_id: 'surgery' });
const path = `/transactions/new?patientId=${charge.patient_id}&patientName=Jonas`;

async function selectCharge() {
  await userEvent.press(await screen.findByRole('checkbox'));
}

beforeEach(() => {
  server.getCollection('charges').add(charge);
  server.shortcuts.add(
    buildShortcut({ id: 'surgery', label: 'Surgery', currency: 'EUR' }),
    buildShortcut({ label: 'Care kit' }),
  );
});

it('preselects the charge that was made from the shortcut', async () => {
  await renderApp(path);

  await pressButtons(/^Surgery/, 'Save');

  await waitFor(() =>
    expect(server.transactions.rows).toMatchObject([
      { charge_id: charge.id, applied_amount: null },
    ]),
  );
});

it('says so while the balance has not loaded', async () => {
  server.setHandler('GET /charges', () => new Promise(() => undefined));

  await renderApp(path);

  expect(screen.getByText('Balance not loaded yet')).toBeOnTheScreen();
});

it('preselects a charge that loads after the shortcut was chosen', async () => {
  const response = Promise.withResolvers<void>();
  server.setHandler('GET /charges', (_request, applyDefault) =>
    response.promise.then(applyDefault),
  );
  await renderApp(path);
  await pressButton(/^Surgery/);

  response.resolve();

  expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
});

it('disables "Administrators only" while the charge is selected', async () => {
  await renderApp(path);

  await pressButtons(/^Surgery/, 'More options');

  expect(await screen.findByRole('switch')).toBeDisabled();
});

it('drops the preselection for another shortcut', async () => {
  await renderApp(path);

  await pressButtons(/^Surgery/, /^Care kit/, 'Save');

  await waitFor(() => expect(server.transactions.rows).toMatchObject([{ charge_id: null }]));
});

it('drops the charge with the patient', async () => {
  await renderApp(path);

  await pressButtons(/^Surgery/, 'Remove patient', 'Save');

  await waitFor(() => expect(server.transactions.rows).toMatchObject([{ charge_id: null }]));
});

it('asks what a payment in another currency counts as', async () => {
  await renderApp(path);
  await pressButton('5');
  await selectCharge();

  await pressButton('Save');

  expect(await screen.findByText('How much in EUR?')).toBeOnTheScreen();
});

it('takes the operation and the currency of an empty entry from the selected charge', async () => {
  await renderApp(path);
  await selectCharge();

  await pressButtons('5', 'Save');

  await waitFor(() =>
    expect(server.transactions.rows).toMatchObject([
      { operation_label: 'Hair transplant', currency: 'EUR' },
    ]),
  );
});

it('does not turn a selected payment into a refund for an expense shortcut', async () => {
  server.shortcuts.add(buildShortcut({ label: 'Airport pickup', type: 'expense' }));
  await renderApp(path);
  await selectCharge();

  await pressButtons(/^Airport pickup/, 'Save');

  await waitFor(() => expect(server.transactions.rows).toMatchObject([{ charge_id: null }]));
});

it('warns when the amount exceeds what is left to pay', async () => {
  await renderApp(path);

  await pressButtons(/^Surgery/, '3', '5', '00');

  expect(screen.getByText('€500 more than is left')).toBeOnTheScreen();
});

it('asks again what a payment counts as after its amount is corrected', async () => {
  const payment = buildTransaction({
    amount: '40000.00',
    patient_id: charge.patient_id,
    charge_id: charge.id,
    applied_amount: '1000.00',
  });
  server.transactions.add(payment);
  await renderApp(`/transactions/${payment.id}/edit`);
  await screen.findByRole('button', { name: 'Counts as €1,000' });

  await pressButtons('Delete last digit', 'Save');

  expect(await screen.findByText('How much in EUR?')).toBeOnTheScreen();
});
