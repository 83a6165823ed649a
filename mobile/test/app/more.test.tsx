import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { MemberRead } from '@/api/generated/api.schemas';

import { buildError, server } from '../fakes/server';
import { MEMBER_ID } from '../support/builders';
import { pressButton, pressButtons } from '../support/interactions';
import { renderApp } from '../support/renderApp';

function addAssistant(overrides: Partial<MemberRead> = {}) {
  server.members.add({
    id: 'elif',
    name: 'Elif Demir',
    email: 'elif@marmara.example',
    role: 'assistant',
    active: true,
    has_signed_in: true,
    ...overrides,
  });
}

async function submitInvitation(email: string) {
  await renderApp('/staff/new');
  await fireEvent.changeText(await screen.findByLabelText('Full name'), 'Elif Demir');
  await fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  await pressButton('Send invitation');
}

beforeEach(() => {
  server.members.add(server.me.member);
  server.setHandler('GET /time-zones', () => ({ status: 200, data: { time_zones: [] } }));
});

describe('the menu', () => {
  it('counts only active members', async () => {
    addAssistant({ active: false });

    await renderApp('/more');

    expect(await screen.findByRole('button', { name: /^Staff ?1$/ })).toBeOnTheScreen();
  });

  it('offers an assistant neither shortcuts nor recurring rules', async () => {
    server.me.member.role = 'assistant';

    await renderApp('/more');

    await screen.findByRole('button', { name: /^Staff/ });
    expect(screen.queryByRole('button', { name: /^(Shortcuts|Recurring rules)/ })).toBeNull();
  });

  it('asks before signing out with an unsent profile change', async () => {
    server.setHandler('PATCH /me', () => buildError(503, 'database_unavailable'));
    await renderApp('/more');
    await pressButton(/Selin Aydın/);
    await fireEvent.changeText(await screen.findByLabelText('Your name'), 'Selin Kaya');

    await pressButtons('Save', 'Sign out');

    expect(await screen.findByText('1 entry hasn’t been sent')).toBeOnTheScreen();
  });

  it('asks before signing out offline', async () => {
    await renderApp('/more');
    await act(() => onlineManager.setOnline(false));

    await pressButton('Sign out');

    expect(await screen.findByText(/^You’ll need a connection/)).toBeOnTheScreen();
  });
});

it.each([
  '/shortcuts',
  '/shortcuts/new',
  '/shortcuts/consultation/edit',
  '/recurring-rules',
  '/recurring-rules/new',
  '/recurring-rules/rent/edit',
  '/staff/new',
  `/staff/${MEMBER_ID}`,
  '/security/delete-clinic',
])('opens Today for an assistant who follows a link to %s', async (path) => {
  server.me.member.role = 'assistant';

  await renderApp(path);

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

describe('an invitation', () => {
  it('reports a member who was added without the mail', async () => {
    server.setHandler('POST /members', ({ body }) => {
      addAssistant({ id: body.id as string, has_signed_in: false, invitation_failed: true });
      return { status: 201 };
    });

    await submitInvitation('elif@marmara.example');

    expect(await screen.findByText('Added, but the invitation didn’t go out')).toBeOnTheScreen();
  });

  it('reports a retry that fails again', async () => {
    addAssistant({ has_signed_in: false, invitation_failed: true });
    server.setHandler('POST /members/elif/invitation', () => ({ status: 204 }));
    await renderApp('/staff/elif');

    await pressButton('Send invitation again');

    expect(await screen.findByText('We couldn’t send the e-mail just now.')).toBeOnTheScreen();
  });

  it('names the deactivated member who has the address', async () => {
    addAssistant({ active: false });
    server.setHandler('POST /members', () => buildError(409, 'email_in_use', { field: 'email' }));

    await submitInvitation('Elif@marmara.example');

    expect(await screen.findByText(/belongs to Elif Demir, who is deactivated/)).toBeOnTheScreen();
  });
});

describe("a member's access", () => {
  it.each<[string, Partial<MemberRead>, Partial<MemberRead>]>([
    ['Make administrator', { role: 'assistant' }, { role: 'admin' }],
    ['Make assistant', { role: 'admin' }, { role: 'assistant' }],
    ['Reactivate', { active: false }, { active: true }],
  ])('changes after %s is confirmed', async (action, initial, expected) => {
    addAssistant(initial);
    await renderApp('/staff/elif');

    await pressButtons(new RegExp(`^${action}.`), action);

    await waitFor(() => expect(server.members.rows[1]).toMatchObject(expected));
  });

  it('does not change when the confirmation is cancelled', async () => {
    addAssistant();
    await renderApp('/staff/elif');

    await pressButtons(/^Deactivate./, 'Cancel');

    expect(server.listRequests('PATCH /members/elif')).toEqual([]);
  });

  it('warns an administrator who demotes themselves', async () => {
    addAssistant({ role: 'admin' });
    await renderApp(`/staff/${MEMBER_ID}`);

    await pressButton(/^Make assistant./);

    expect(await screen.findByText(/^You’ll be signed out/)).toBeOnTheScreen();
  });

  it('cannot be changed for the last active administrator', async () => {
    addAssistant({ role: 'admin', active: false });

    await renderApp(`/staff/${MEMBER_ID}`);

    expect(await screen.findByRole('button', { name: /^Make assistant./ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Deactivate./ })).toBeDisabled();
  });

  it('can only be deactivated in a read-only clinic', async () => {
    server.me.clinic.status = 'read_only';
    addAssistant();

    await renderApp('/staff/elif');

    expect(await screen.findByRole('button', { name: /^Make administrator./ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Deactivate./ })).toBeEnabled();
  });
});

describe('clinic settings', () => {
  it('sends only the changed setting', async () => {
    server.setHandler('PATCH /clinic', () => ({ status: 200, data: server.me.clinic }));
    await renderApp('/clinic/edit');
    await fireEvent.changeText(await screen.findByLabelText('Clinic name'), 'Marmara Estetik');

    await pressButton('Save');

    expect(server.listRequests('PATCH /clinic')[0].body).toEqual({
      name: 'Marmara Estetik',
      expected_values: { name: 'Marmara Clinic' },
    });
  });

  it('are read-only for an assistant', async () => {
    server.me.member.role = 'assistant';

    await renderApp('/clinic/edit');

    expect(await screen.findByText('TRY (default), EUR, USD, GBP')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});
