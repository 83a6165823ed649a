import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { AppointmentRead } from '@/api/generated/api.schemas';
import { getServices } from '@/services/registry';
import { resetCalendar } from '@/stores/calendar';
import { buildTimeRange } from '@/utils/appointmentTimes';

import { buildError, server } from '../fakes/server';
import { buildAppointment, buildTimes } from '../support/appointments';
import { pressButton, pressButtons } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const NEW_AT_TEN = '/appointments/new?startsAt=2027-01-22T07:00:00Z';

function getCollection() {
  return server.getCollection<AppointmentRead>('appointments');
}

function storeAppointment(overrides: Partial<AppointmentRead> = {}) {
  const patient = { patient_id: 'patient-luca', patient_name: 'Luca Romano' };
  const appointment = buildAppointment({ ...patient, ...overrides });
  getCollection().add(appointment);
  return appointment;
}

function expectStored(expectedRows: Partial<AppointmentRead>[]) {
  return waitFor(() => expect(getCollection().rows).toMatchObject(expectedRows));
}

async function pressRadio(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function pickTime(fieldName: RegExp, time: string) {
  await pressButton(fieldName);
  await fireEvent.changeText(await screen.findByTestId('date-time-input'), `2020-01-01T${time}`);
}

beforeEach(() => {
  resetCalendar();
  getCollection().buildRow = buildAppointment;
  // Android's presentation. The end-to-end tests use the inline one.
  getServices().dateTimePicker.presentation = 'dialog';
});

describe('calendar', () => {
  it('books the free slot that was pressed', async () => {
    await renderApp('/calendar');

    await pressButtons('Book 22 Jan at 16:30', 'Save');

    await expectStored([buildTimes('16:30', '17:00')]);
  });

  it('shows an appointment that crosses midnight on the next day too', async () => {
    storeAppointment(buildTimeRange('2027-01-22T22:00:00+03:00', 240));
    await renderApp('/calendar');
    await screen.findByRole('button', { name: /22:00–02:00/ });

    await pressButton('Next day');

    expect(screen.getByRole('button', { name: /22:00–02:00/ })).toBeOnTheScreen();
  });

  it('returns from a linked date to the current time', async () => {
    await renderApp('/calendar?date=2027-05-31');
    await screen.findByText('May 2027');

    await pressButton('Go to today');

    expect(await screen.findByLabelText('Now, 14:32')).toBeOnTheScreen();
  });

  it('marks a day with the appointments of each kind that take place', async () => {
    storeAppointment({ kind: 'surgery' });
    storeAppointment({ kind: 'consultation' });
    storeAppointment({ kind: 'consultation', status: 'cancelled' });
    await renderApp('/calendar');

    await pressRadio('Month');

    expect(
      await screen.findByLabelText('Friday, 22 January, Today, 1 consultation, 1 surgery'),
    ).toBeOnTheScreen();
  });

  it('opens the day from overlapping appointments in the week', async () => {
    storeAppointment();
    storeAppointment({ patient_name: 'Chloé Martin' });
    await renderApp('/calendar');
    await pressRadio('Week');

    await pressButton(/^Luca Romano/);

    expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
  });

  it('loads the day after a failure when Try again is pressed', async () => {
    storeAppointment();
    server.setHandler('GET /appointments', () => buildError(429, 'rate_limited'));
    await renderApp('/calendar');
    await screen.findByRole('button', { name: 'Try again' });
    server.setHandler('GET /appointments', (_request, applyDefault) => applyDefault());

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Luca Romano/ })).toBeOnTheScreen();
  });

  it('offers no way to book in a read-only clinic', async () => {
    server.me.clinic.status = 'read_only';

    await renderApp('/calendar');
    await screen.findByText('No appointments');

    expect(screen.getByRole('button', { name: 'Add appointment' })).toBeDisabled();
    expect(screen.queryAllByLabelText(/^Book /)).toHaveLength(0);
  });
});

describe('form', () => {
  it('keeps the chosen duration when the start moves', async () => {
    await renderApp(NEW_AT_TEN);
    await pressRadio('Duration: 1 h 30 min');

    await pickTime(/^Start/, '13:00');
    await pressButton('Save');

    await expectStored([buildTimes('13:00', '14:30')]);
  });

  it('saves the chosen kind and reminder', async () => {
    await renderApp(NEW_AT_TEN);

    await pressRadio('Surgery');
    await pressButton(/^Reminder/);
    await pressRadio('At the start');
    await pressButton('Save');

    await expectStored([{ kind: 'surgery', reminder_minutes: 0 }]);
  });

  it('refuses an end before the start', async () => {
    await renderApp(NEW_AT_TEN);

    await pickTime(/^End/, '09:00');
    await pressButton('Save');

    expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
    expect(server.listRequests('POST /appointments')).toEqual([]);
  });

  it('saves an end on the next day', async () => {
    await renderApp(NEW_AT_TEN);
    await pickTime(/^End/, '01:00');

    await userEvent.press(screen.getByRole('checkbox', { name: 'Ends the next day' }));
    await pressButton('Save');

    await expectStored([{ ends_at: '2027-01-22T22:00:00.000Z' }]);
  });

  it('saves only the corrected time after Change time', async () => {
    storeAppointment(buildTimes('10:00', '11:00'));
    await renderApp(NEW_AT_TEN);

    await pressButtons('Save', 'Change time');
    await pickTime(/^Start/, '11:00');
    await pressButton('Save');

    await expectStored([buildTimes('10:00', '11:00'), buildTimes('11:00', '11:30')]);
  });

  it('does not ask about an existing overlap when the time is unchanged', async () => {
    const { id } = storeAppointment();
    storeAppointment();
    await renderApp(`/appointments/${id}/edit`);

    await pressRadio('Surgery');
    await pressButton('Save');

    await expectStored([{ kind: 'surgery' }, { kind: 'consultation' }]);
  });

  it('says when overlaps cannot be checked', async () => {
    server.setHandler('GET /appointments', () => buildError(429, 'rate_limited'));

    await renderApp(NEW_AT_TEN);

    expect(await screen.findByText(/can’t be checked/)).toBeOnTheScreen();
  });

  it('removes the patient', async () => {
    await renderApp(`/appointments/${storeAppointment().id}/edit`);

    await pressButtons('Remove patient', 'Save');

    await expectStored([{ patient_id: null }]);
  });
});

describe('detail', () => {
  it('changes the status with one press', async () => {
    await renderApp(`/appointments/${storeAppointment().id}`);

    await pressRadio('No-show');

    await expectStored([{ status: 'no_show' }]);
  });

  it('deletes after a confirmation', async () => {
    await renderApp(`/appointments/${storeAppointment().id}`);

    await pressButtons('Delete appointment', 'Delete');

    await expectStored([]);
  });
});
