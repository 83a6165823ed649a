import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { RecurringRuleRead, RulePreview } from '@/api/generated/api.schemas';

import { server } from '../fakes/server';
import { pressButton, pressButtons, pressSwitch } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { buildRule } from '../support/reportBuilders';

function getRules() {
  return server.getCollection<RecurringRuleRead>('recurring-rules');
}

function servePreview(overrides: Partial<RulePreview> = {}) {
  const data = { due_count: 0, max_due_count: 600, next_dates: [], ...overrides };
  server.setHandler('GET /recurring-rules/preview', () => ({ status: 200, data }));
}

async function fillRequiredFields() {
  await userEvent.paste(screen.getByLabelText('Name'), 'Rent');
  await pressButtons(/^Amount/, '5', 'Done');
}

beforeEach(() => {
  getRules().buildRow = buildRule;
  servePreview();
});

it('lists a rule with its amount, schedule and next date', async () => {
  getRules().add(buildRule({ day_of_period: 25, next_date: '2027-01-25' }));

  await renderApp('/recurring-rules');

  expect(await screen.findByRole('button', { name: /^Rent/ })).toHaveTextContent(
    /−₺24,000.*Monthly, day 25.*Next: 25 Jan/,
  );
});

it('saves a monthly expense from today, for administrators only, by default', async () => {
  await renderApp('/recurring-rules/new');
  await fillRequiredFields();

  await pressButton('Save');

  await waitFor(() =>
    expect(server.listRequests('POST /recurring-rules')[0]?.body).toMatchObject({
      type: 'expense',
      frequency: 'monthly',
      day_of_period: 22,
      start_date: '2027-01-22',
      admin_only: true,
    }),
  );
});

it('ends on the list when a rule is added from Today', async () => {
  server.me.clinic.status = 'trial';
  await renderApp('/');
  await pressButton(/^Set up rent and salaries/);
  await fillRequiredFields();

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Add rule' })).toBeOnTheScreen();
});

it('takes the weekday of a weekly rule from its start date', async () => {
  await renderApp('/recurring-rules/new');

  await userEvent.press(screen.getByRole('radio', { name: 'Weekly' }));

  expect(screen.getByRole('button', { name: 'Due day: Every Friday' })).toBeOnTheScreen();
});

it('says how many past entries saving adds', async () => {
  servePreview({ due_count: 14 });

  await renderApp('/recurring-rules/new');

  expect(await screen.findByText('Saving adds 14 entries that are already due.')).toBeOnTheScreen();
});

it('does not send a rule with more past entries than the limit', async () => {
  servePreview({ due_count: 601 });
  await renderApp('/recurring-rules/new');
  await fillRequiredFields();

  await pressButton('Save');

  expect(screen.getByText(/601 past entries, and the limit is 600/)).toBeOnTheScreen();
  expect(server.listRequests('POST /recurring-rules')).toEqual([]);
});

it('pauses a rule by changing only active', async () => {
  getRules().add(buildRule({ id: 'rent' }));
  await renderApp('/recurring-rules/rent/edit');

  await pressSwitch(/^Pause/);
  await pressButton('Save');

  await waitFor(() =>
    expect(server.listRequests('PATCH /recurring-rules/rent')[0]?.body).toEqual({
      active: false,
      expected_values: { active: true },
    }),
  );
});

it('deletes a rule after a confirmation', async () => {
  getRules().add(buildRule());
  await renderApp('/recurring-rules');

  await pressButtons(/^Rent/, 'Delete rule', 'Delete');

  expect(await screen.findByText('No recurring rules yet')).toBeOnTheScreen();
});
