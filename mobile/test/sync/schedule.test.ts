import { focusManager, onlineManager } from '@tanstack/react-query';

import type { AppointmentRead } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/queryClient';
import { enqueueCreate, enqueueDelete, enqueueUpdate } from '@/sync/mutationQueue';
import { loadAppointments } from '@/sync/schedule';
import { buildTimeRange } from '@/utils/appointmentTimes';

import { server } from '../fakes/server';
import { buildAppointment, buildTimes } from '../support/appointments';
import { startTestSession } from '../support/session';

async function startSessionWith(...appointments: AppointmentRead[]) {
  jest.useFakeTimers({ now: new Date('2027-01-22T11:32:00Z') });
  server.getCollection('appointments').add(...appointments);
  await startTestSession();
  await jest.advanceTimersByTimeAsync(0);
}

async function loadIds(...dates: string[]) {
  return (await loadAppointments(dates, 'Europe/Istanbul')).map(({ id }) => id);
}

it('fetches a month that is not cached', async () => {
  await startSessionWith(
    buildAppointment({ id: 'a', ...buildTimes('10:00', '11:00', '2027-06-10') }),
  );

  expect(await loadIds('2027-06-10')).toEqual(['a']);
});

it('has next month offline although no screen requested it', async () => {
  await startSessionWith(
    buildAppointment({ id: 'a', ...buildTimes('10:00', '11:00', '2027-02-10') }),
  );
  onlineManager.setOnline(false);

  expect(await loadIds('2027-02-10')).toEqual(['a']);
});

it('returns an appointment that crosses into the next month once', async () => {
  await startSessionWith(
    buildAppointment({ id: 'a', ...buildTimeRange('2027-01-31T23:00:00+03:00', 120) }),
  );

  expect(await loadIds('2027-01-31', '2027-02-01')).toEqual(['a']);
});

it('fetches the following month when the app returns in a new month', async () => {
  await startSessionWith(
    buildAppointment({ id: 'a', ...buildTimes('10:00', '11:00', '2027-03-10') }),
  );
  focusManager.setFocused(false);
  jest.setSystemTime(new Date('2027-02-01T06:00:00Z'));

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  onlineManager.setOnline(false);
  expect(await loadIds('2027-03-10')).toEqual(['a']);
});

it('does not wait for the server while no event has invalidated the month', async () => {
  await startSessionWith(buildAppointment({ id: 'a' }));
  server.setHandler('GET /appointments', () => new Promise(() => undefined));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await loadIds('2027-01-22')).toEqual(['a']);
});

it('falls back to a stale cache when the server does not answer', async () => {
  await startSessionWith(buildAppointment({ id: 'a' }));
  server.setHandler('GET /appointments', () => new Promise(() => undefined));
  void queryClient.invalidateQueries({ queryKey: ['appointments'] });

  const pendingIds = loadIds('2027-01-22');
  await jest.advanceTimersByTimeAsync(1_500);

  expect(await pendingIds).toEqual(['a']);
});

describe('with unsent mutations', () => {
  const stored = buildAppointment({ id: 'stored', ...buildTimes('10:00', '11:00') });

  beforeEach(async () => {
    await startSessionWith(stored);
    onlineManager.setOnline(false);
  });

  it('includes a created appointment in time order', async () => {
    const queued = buildAppointment({ id: 'queued', ...buildTimes('08:00', '09:00') });

    await enqueueCreate('appointment', queued);

    expect(await loadIds('2027-01-22')).toEqual(['queued', 'stored']);
  });

  it('moves an appointment to another month', async () => {
    await enqueueUpdate('appointment', stored, buildTimes('10:00', '11:00', '2027-02-10'));

    expect([await loadIds('2027-01-22'), await loadIds('2027-02-10')]).toEqual([[], ['stored']]);
  });

  it('excludes a deleted appointment', async () => {
    await enqueueDelete('appointment', stored);

    expect(await loadIds('2027-01-22')).toEqual([]);
  });
});
