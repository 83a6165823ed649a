import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { errors } from '@/i18n/locales/en';

import { buildError, server } from '../fakes/server';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { TEST_TOKENS } from '../support/session';

const EMAIL = 'selin@marmara.example';
const CODE = '481902';

async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function requestCode(email = EMAIL) {
  await renderApp('/', { isSignedIn: false });
  await enterText('E-mail address', email);
  await pressButton('Send me a code');
}

function findTodayTab() {
  return screen.findByRole('tab', { name: 'Today' });
}

beforeEach(() => {
  server.setHandler('POST /auth/code', () => ({ status: 204 }));
  server.setHandler('POST /auth/verify', ({ body }) =>
    body.code === CODE ? { status: 200, data: TEST_TOKENS } : buildError(401, 'invalid_code'),
  );
});

describe('the e-mail address', () => {
  it('is refused without a request if it is invalid', async () => {
    await requestCode('selin@marmara');

    expect(await screen.findByText(errors.invalidEmail)).toBeOnTheScreen();
    expect(server.listRequests('POST /auth/code')).toEqual([]);
  });

  it('is kept for Try again when the mail cannot be sent', async () => {
    server.setHandler('POST /auth/code', () => buildError(503, 'mail_unavailable'));
    await requestCode();
    await screen.findByText(errors.codes.mail_unavailable);
    server.setHandler('POST /auth/code', () => ({ status: 204 }));

    await pressButton('Try again');

    expect(await screen.findByText(/We sent a 6-digit code to selin@marmara/)).toBeOnTheScreen();
  });
});

describe('the code', () => {
  it('signs in as soon as it is pasted', async () => {
    await requestCode();

    await enterText('6-digit code', ' 481 902 ');

    expect(await findTodayTab()).toBeSelected();
  });

  it('replaces a wrong code that it is pasted after', async () => {
    await requestCode();
    await enterText('6-digit code', '000000');
    await screen.findByText(errors.codes.invalid_code);

    await enterText('6-digit code', `000000${CODE}`);

    expect(await findTodayTab()).toBeSelected();
  });

  it('cannot be requested again at once', async () => {
    await requestCode();

    await screen.findByText('Send a new code in 30 s');
    expect(screen.queryByRole('button', { name: /^Send a new code/ })).toBeNull();
  });

  it('can be requested again after 30 seconds', async () => {
    await requestCode();
    await screen.findByLabelText('6-digit code');
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way.');
    expect(server.listRequests('POST /auth/code')).toHaveLength(2);
  });
});

describe('an address in two clinics', () => {
  const selectionRequired = buildError(409, 'clinic_selection_required', {
    clinics: [
      { id: 'clinic-marmara', name: 'Marmara Clinic' },
      { id: 'clinic-ege', name: 'Ege Estetik' },
    ],
  });

  it('signs in to the chosen clinic with the same code', async () => {
    server.setHandler('POST /auth/verify', ({ body }) =>
      body.clinic_id ? { status: 200, data: TEST_TOKENS } : selectionRequired,
    );
    await requestCode();
    await enterText('6-digit code', CODE);

    await pressButton('Ege Estetik');

    await findTodayTab();
    expect(server.listRequests('POST /auth/verify')[1].body).toMatchObject({
      code: CODE,
      clinic_id: 'clinic-ege',
    });
  });

  it('disables the choice while the server answers', async () => {
    server.setHandler('POST /auth/verify', ({ body }) =>
      body.clinic_id ? new Promise(() => undefined) : selectionRequired,
    );
    await requestCode();
    await enterText('6-digit code', CODE);

    await pressButton('Ege Estetik');

    expect(await screen.findByRole('button', { name: 'Marmara Clinic' })).toBeDisabled();
  });
});

describe('registration', () => {
  it('names each missing field', async () => {
    await renderApp('/register', { isSignedIn: false });

    await pressButton('Continue');

    expect(await screen.findAllByRole('alert')).toHaveLength(3);
  });

  it('creates the clinic with the entered details and the mailed code', async () => {
    server.setHandler('POST /clinics', () => ({ status: 201, data: TEST_TOKENS }));
    await renderApp('/register', { isSignedIn: false });
    await enterText('Clinic name', '%100 Saç & Cilt');
    await enterText('Your name', 'Selin Aydın');
    await enterText('E-mail address', EMAIL);
    await userEvent.press(screen.getByRole('radio', { name: '€ EUR' }));
    await pressButton('Continue');

    await enterText('6-digit code', CODE);

    await findTodayTab();
    expect(server.listRequests('POST /clinics')[0].body).toMatchObject({
      name: '%100 Saç & Cilt',
      admin_name: 'Selin Aydın',
      email: EMAIL,
      default_currency: 'EUR',
      code: CODE,
    });
  });
});
