import {
  buildTimeRange,
  findTimeRangeError,
  isSameTimeRange,
  moveEnd,
  moveStart,
  suggestStart,
} from '@/utils/appointmentTimes';

import { buildTimes } from '../support/appointments';

describe('findTimeRangeError', () => {
  it.each([
    ['2027-01-22T07:00:00Z', -30, 'endNotAfterStart'],
    ['2027-01-22T07:00:00Z', 0, 'endNotAfterStart'],
    ['2027-01-22T07:00:00Z', 1, null],
    ['2027-01-22T07:00:00Z', 1440, null],
    ['2027-01-22T07:00:00Z', 1441, 'tooLong'],
    ['1999-12-31T23:00:00Z', 30, 'outOfRange'],
    ['2200-01-01T07:00:00Z', 30, 'outOfRange'],
  ])('for %s and %d minutes returns %s', (startsAt, minutes, expectedError) => {
    expect(findTimeRangeError(buildTimeRange(startsAt, minutes))).toBe(expectedError);
  });
});

describe('moveStart', () => {
  it('keeps the duration', () => {
    const start = { date: '2027-02-01', minuteOfDay: 14 * 60 };

    const range = moveStart(buildTimes('10:00', '11:30'), start, 'Europe/Istanbul');

    expect(range).toEqual(buildTimes('14:00', '15:30', '2027-02-01'));
  });

  it('keeps the time of an end that was set before the old start', () => {
    const start = { date: '2027-02-01', minuteOfDay: 8 * 60 };

    const range = moveStart(buildTimes('10:00', '09:00'), start, 'Europe/Istanbul');

    expect(range).toEqual(buildTimes('08:00', '09:00', '2027-02-01'));
  });
});

describe('moveEnd', () => {
  it.each([
    [23, false, '2027-01-22T23:00:00+03:00'],
    [23, true, '2027-01-22T23:00:00+03:00'],
    [2, false, '2027-01-22T02:00:00+03:00'],
    [2, true, '2027-01-23T02:00:00+03:00'],
    [22, true, '2027-01-23T22:00:00+03:00'],
  ])('from 22:00 to hour %d with isNextDay %s ends at %s', (hour, isNextDay, expectedEnd) => {
    const end = { minuteOfDay: hour * 60, isNextDay };

    const range = moveEnd(buildTimes('22:00', '22:30'), end, 'Europe/Istanbul');

    expect(new Date(range.ends_at)).toEqual(new Date(expectedEnd));
  });
});

describe('isSameTimeRange', () => {
  it('compares instants, not their notation', () => {
    const stored = { starts_at: '2027-01-22T07:00:00Z', ends_at: '2027-01-22T11:00:00+03:00' };

    expect(isSameTimeRange(stored, buildTimes('10:00', '11:00'))).toBe(true);
  });
});

describe('suggestStart', () => {
  it.each([
    ['2027-01-22', 14 * 60 + 32, 15 * 60],
    ['2027-01-22', 23 * 60 + 50, 23 * 60 + 30],
    ['2027-01-23', 14 * 60 + 32, 9 * 60],
  ])('for %s at minute %d of 22 January returns minute %d', (date, minuteOfDay, expectedMinute) => {
    const now = { date: '2027-01-22', minuteOfDay };

    expect(suggestStart(date, now)).toEqual({ date, minuteOfDay: expectedMinute });
  });
});
