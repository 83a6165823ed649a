import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { getServices } from '@/services/registry';
import { useSessionStore } from '@/stores/session';
import { enqueueCreate } from '@/sync/mutationQueue';
import { signOut } from '@/sync/sessionLifecycle';

import { buildError, server } from '../fakes/server';
import { buildTransaction } from '../support/builders';
import { pressButton, pressButtons } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { startTestSession, TEST_TOKENS } from '../support/session';

const OFFER_TITLE = 'Skip the code next time';

function getPasskeys() {
  return jest.mocked(getServices().passkeys);
}

function setResponse(route: string, data?: object) {
  server.setHandler(route, () => ({ status: 200, data }));
}

describe('passkeys', () => {
  beforeEach(() => {
    server.transactions.add(buildTransaction({ operation_label: 'Consultation' }));
    setResponse('POST /auth/passkey/options', { challenge: 'challenge-1' });
    setResponse('POST /auth/passkey/verify', TEST_TOKENS);
    setResponse('POST /me/passkeys/options', { challenge: 'challenge-2' });
  });

  it('falls back to the code when the prompt is cancelled', async () => {
    getPasskeys().getAssertion.mockRejectedValue(new Error('UserCancelled'));
    await renderApp('/sign-in', { isSignedIn: false });

    await pressButton('Use a passkey');

    expect(await screen.findByText(/we’ll send you a code/)).toBeVisible();
  });

  it('shows only the code form on a phone without passkey support', async () => {
    getPasskeys().isSupported.mockReturnValue(false);

    await renderApp('/sign-in', { isSignedIn: false });

    await screen.findByText('Send me a code');
    expect(screen.queryByRole('button', { name: 'Use a passkey' })).toBeNull();
  });

  it('tells a deactivated member why the sign-in failed', async () => {
    server.setHandler('POST /auth/passkey/verify', () => buildError(401, 'member_deactivated'));
    await renderApp('/sign-in', { isSignedIn: false });

    await pressButton('Use a passkey');

    expect(await screen.findByText(/access to this clinic was turned off/)).toBeVisible();
  });

  it('does not repeat a dismissed offer after the next sign-in', async () => {
    await renderApp('/');
    await pressButton('Not now');

    await act(signOut);
    await act(startTestSession);

    await screen.findByText('Consultation');
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('makes no offer after a passkey sign-in', async () => {
    await renderApp('/sign-in', { isSignedIn: false });

    await pressButton('Use a passkey');

    await screen.findByText('Consultation');
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('reports that the phone already holds a passkey', async () => {
    getPasskeys().createCredential.mockRejectedValue(new Error('InvalidStateError'));
    getPasskeys().classifyError.mockReturnValue('duplicate');
    await renderApp('/');

    await pressButton('Add a passkey');

    expect(await screen.findByText(/already has a passkey/)).toBeOnTheScreen();
  });

  it('removes a passkey after a confirmation', async () => {
    const passkey = { id: 'passkey-1', name: 'Pixel 9', created_at: '2027-01-04T09:00:00Z' };
    setResponse('GET /me/passkeys', { items: [passkey], next_cursor: null });
    await renderApp('/security');

    await pressButtons('Remove passkey: Pixel 9', 'Remove passkey');

    await screen.findByText('Passkey removed');
    expect(server.listRequests('DELETE /me/passkeys/passkey-1')).toHaveLength(1);
  });
});

describe('deletion', () => {
  const STORAGE_ID = 'clinic-marmara_member-selin';

  async function renderWithUnsentEntry() {
    server.me.member.role = 'assistant';
    server.setHandler('POST /transactions', () => buildError(422, 'validation_failed'));
    await renderApp('/security/delete-account');
    await act(() => enqueueCreate('transaction', buildTransaction()));
  }

  async function enterCode() {
    await pressButton('E-mail me a code');
    await fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  }

  async function deleteAccount() {
    await enterCode();
    await pressButton('Delete account permanently');
    await screen.findByText('Your account was deleted');
  }

  it('warns that unsent entries will be lost', async () => {
    await renderWithUnsentEntry();

    expect(await screen.findByText(/1 entry on this phone hasn’t been sent/)).toBeVisible();
  });

  it('sends nothing when the last digit is entered', async () => {
    await renderApp('/security/delete-clinic');

    await enterCode();

    expect(server.listRequests('POST /clinic/deletion')).toEqual([]);
  });

  it("erases the member's unsent entries and encryption key", async () => {
    await renderWithUnsentEntry();

    await deleteAccount();

    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(STORAGE_ID);
    expect(await getServices().secureStore.getItem(`encryptionKey.${STORAGE_ID}`)).toBeNull();
  });

  it('erases unsent entries when the session ends before the response', async () => {
    await renderWithUnsentEntry();
    server.setHandler('POST /me/deletion', () => {
      useSessionStore.setState({ wasRevoked: true });
      return { status: 204 };
    });

    await deleteAccount();

    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(STORAGE_ID);
  });

  it('leads the last administrator to clinic deletion, with the export first', async () => {
    server.members.add(server.me.member);
    await renderApp('/security/delete-account');

    await pressButton('Delete the clinic');

    expect(await screen.findByRole('button', { name: /Export clinic data/ })).toBeEnabled();
  });

  it('offers an assistant neither the export nor clinic deletion', async () => {
    server.me.member.role = 'assistant';

    await renderApp('/security');

    await screen.findByText('Delete my account');
    expect(screen.queryByText(/Export clinic data|Delete the clinic/)).toBeNull();
  });
});
