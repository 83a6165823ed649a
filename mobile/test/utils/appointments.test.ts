import { findOverlaps, listCoveredDates, splitUpcomingAndPast } from '@/utils/appointments';
import { buildTimeRange } from '@/utils/appointmentTimes';

import { buildAppointment, buildTimes } from '../support/appointments';

describe('findOverlaps', () => {
  it.each([
    ['09:00', '10:00', 0],
    ['09:00', '10:01', 1],
    ['10:15', '10:45', 1],
    ['09:00', '12:00', 1],
    ['10:59', '12:00', 1],
    ['11:00', '12:00', 0],
  ])('compares %s–%s with 10:00–11:00', (startTime, endTime, expectedCount) => {
    const candidate = buildAppointment(buildTimes(startTime, endTime));
    const other = buildAppointment(buildTimes('10:00', '11:00'));

    expect(findOverlaps(candidate, [other])).toHaveLength(expectedCount);
  });

  it('never reports the stored version of the candidate', () => {
    const stored = buildAppointment(buildTimes('10:00', '11:00'));

    expect(findOverlaps({ ...stored, ...buildTimes('10:30', '11:30') }, [stored])).toEqual([]);
  });

  it.each([
    ['scheduled', 1],
    ['completed', 1],
    ['no_show', 0],
    ['cancelled', 0],
  ] as const)('counts another %s appointment as %d', (status, expectedCount) => {
    const overlaps = findOverlaps(buildAppointment(), [buildAppointment({ status })]);

    expect(overlaps).toHaveLength(expectedCount);
  });

  it('reports nothing for a cancelled candidate', () => {
    const candidate = buildAppointment({ status: 'cancelled' });

    expect(findOverlaps(candidate, [buildAppointment()])).toEqual([]);
  });
});

describe('listCoveredDates', () => {
  it.each([
    ['2027-01-22T23:00:00+03:00', 60, 'Europe/Istanbul', ['2027-01-22']],
    ['2027-01-22T23:00:00+03:00', 61, 'Europe/Istanbul', ['2027-01-22', '2027-01-23']],
    ['2027-01-22T21:00:00Z', 30, 'Europe/Istanbul', ['2027-01-23']],
    ['2027-03-27T22:30:00Z', 1440, 'Europe/Berlin', ['2027-03-27', '2027-03-28', '2027-03-29']],
  ])('lists the dates from %s for %d minutes in %s', (startsAt, minutes, zone, expectedDates) => {
    expect(listCoveredDates(buildTimeRange(startsAt, minutes), zone)).toEqual(expectedDates);
  });
});

describe('splitUpcomingAndPast', () => {
  const NOON = Date.parse('2027-01-22T12:00:00+03:00');

  it('counts a running appointment as upcoming', () => {
    const running = buildAppointment(buildTimes('11:30', '12:30'));

    expect(splitUpcomingAndPast([running], NOON)).toEqual({ upcoming: [running], past: [] });
  });

  it('lists the most recent past appointment first', () => {
    const earlier = buildAppointment(buildTimes('08:00', '09:00'));
    const later = buildAppointment(buildTimes('11:00', '12:00'));

    expect(splitUpcomingAndPast([earlier, later], NOON).past).toEqual([later, earlier]);
  });

  it('counts an appointment that was completed before its end as past', () => {
    const completed = buildAppointment({ ...buildTimes('11:30', '12:30'), status: 'completed' });

    expect(splitUpcomingAndPast([completed], NOON).past).toEqual([completed]);
  });
});
