import * as fc from 'fast-check';

import type { AppointmentRead } from '@/api/generated/api.schemas';
import { buildTimeRange } from '@/utils/appointmentTimes';
import { getInitialMinute, layOutDay, type TimelineBlock } from '@/utils/calendarLayout';
import { formatMinuteOfDay, toInstant } from '@/utils/clinicTime';

import { buildAppointment, buildTimes } from '../support/appointments';

const DATE = '2027-01-22';
const ISTANBUL = 'Europe/Istanbul';

/** Each range is "HH:mm-HH:mm". */
function layOutRanges(...ranges: string[]) {
  const appointments = ranges.map((range) =>
    buildAppointment(buildTimes(range.slice(0, 5), range.slice(6))),
  );
  return layOutDay(appointments, DATE, ISTANBUL);
}

function doBlocksIntersect(...[left, right]: TimelineBlock<AppointmentRead>[]) {
  const getLeftEdge = (block: typeof left) => block.columnIndex / block.columnCount;
  const getRightEdge = (block: typeof left) =>
    (block.columnIndex + block.columnSpan) / block.columnCount;
  return (
    left.startMinute < right.endMinute &&
    right.startMinute < left.endMinute &&
    getLeftEdge(left) < getRightEdge(right) &&
    getLeftEdge(right) < getRightEdge(left)
  );
}

describe('layOutDay', () => {
  const BUSY_MORNING = ['09:00-10:00', '09:30-12:00', '10:30-11:30', '10:30-11:30', '12:00-13:00'];

  it('puts four connected appointments in three columns', () => {
    expect(layOutRanges(...BUSY_MORNING).slice(0, 4)).toMatchObject([
      { columnIndex: 0, columnSpan: 1, columnCount: 3 },
      { columnIndex: 1, columnSpan: 1, columnCount: 3 },
      { columnIndex: 0, columnSpan: 1, columnCount: 3 },
      { columnIndex: 2, columnSpan: 1, columnCount: 3 },
    ]);
  });

  it('gives the full width and no warning to an appointment that starts when another ends', () => {
    expect(layOutRanges(...BUSY_MORNING)[4]).toMatchObject({ columnCount: 1, overlapCount: 0 });
  });

  it('extends a block over the free columns to its right', () => {
    const blocks = layOutRanges('09:00-12:00', '09:00-10:00', '09:00-10:00', '10:00-11:00');

    expect(blocks[3]).toMatchObject({ columnIndex: 1, columnSpan: 2, columnCount: 3 });
  });

  it('never lets one block cover another', () => {
    const appointmentArbitrary = fc
      .tuple(fc.nat(1439), fc.integer({ min: 1, max: 300 }))
      .map(([minuteOfDay, duration]) =>
        buildAppointment(
          buildTimeRange(toInstant({ date: DATE, minuteOfDay }, ISTANBUL), duration),
        ),
      );

    fc.assert(
      fc.property(fc.array(appointmentArbitrary, { maxLength: 20 }), (appointments) => {
        const blocks = layOutDay(appointments, DATE, ISTANBUL);
        const coveredBlocks = blocks.filter((block) =>
          blocks.some((other) => other !== block && doBlocksIntersect(block, other)),
        );
        expect(coveredBlocks).toEqual([]);
      }),
    );
  });

  it('draws a 5-minute appointment 30 minutes long', () => {
    expect(layOutRanges('10:00-10:05')).toMatchObject([{ startMinute: 600, endMinute: 630 }]);
  });

  it('keeps a short appointment just before midnight inside the day', () => {
    expect(layOutRanges('23:50-23:55')).toMatchObject([{ startMinute: 1410, endMinute: 1440 }]);
  });

  it('puts consecutive short appointments side by side without a warning', () => {
    expect(layOutRanges('10:00-10:15', '10:15-10:30')).toMatchObject([
      { columnIndex: 0, overlapCount: 0 },
      { columnIndex: 1, overlapCount: 0 },
    ]);
  });

  it.each([
    ['2027-01-22', { startMinute: 1320, endMinute: 1440 }],
    ['2027-01-23', { startMinute: 0, endMinute: 120 }],
  ])('clips an appointment from 22:00 to 02:00 to %s', (date, expectedMinutes) => {
    const appointment = buildAppointment(buildTimeRange('2027-01-22T22:00:00+03:00', 240));

    expect(layOutDay([appointment], date, ISTANBUL)).toMatchObject([expectedMinutes]);
  });

  it.each([
    ['2027-03-28', '2027-03-28T08:00:00Z'],
    ['2027-10-31', '2027-10-31T09:00:00Z'],
  ])('aligns 10:00 with its hour line on %s, when clocks change in Berlin', (date, startsAt) => {
    const appointment = buildAppointment(buildTimeRange(startsAt, 60));

    expect(layOutDay([appointment], date, 'Europe/Berlin')).toMatchObject([
      { startMinute: 600, endMinute: 660 },
    ]);
  });

  it('shows both occurrences of a repeated hour without a warning', () => {
    const appointments = ['2027-10-31T02:30:00+02:00', '2027-10-31T02:30:00+01:00'].map(
      (startsAt) => buildAppointment(buildTimeRange(startsAt, 30)),
    );

    expect(layOutDay(appointments, '2027-10-31', 'Europe/Berlin')).toMatchObject([
      { startMinute: 150, endMinute: 180, columnIndex: 0, overlapCount: 0 },
      { startMinute: 150, endMinute: 180, columnIndex: 1, overlapCount: 0 },
    ]);
  });
});

describe('getInitialMinute', () => {
  it.each([
    ['an empty day', [], null, '09:00'],
    ['another day', ['14:00-15:00', '16:00-17:00'], null, '14:00'],
    ['a day that follows a night surgery', ['00:00-02:00', '11:00-12:00'], null, '11:00'],
    ['a day with only a night surgery', ['00:00-02:00'], null, '00:00'],
    ['today during working hours', ['09:00-10:00'], 14 * 60 + 32, '13:00'],
    ['today before working hours', ['11:00-12:00'], 6 * 60, '11:00'],
    ['today after working hours', ['11:00-12:00'], 22 * 60, '11:00'],
    ['today during a late appointment', ['11:00-12:00', '21:00-23:00'], 22 * 60, '21:00'],
  ])('chooses the scroll position for %s', (_name, ranges, currentMinute, expectedTime) => {
    const initialMinute = getInitialMinute(layOutRanges(...ranges), currentMinute);

    expect(formatMinuteOfDay(initialMinute)).toBe(expectedTime);
  });
});
