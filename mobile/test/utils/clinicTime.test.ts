import { toInstant, toWallTime } from '@/utils/clinicTime';
import { addPeriods, getPeriodRange } from '@/utils/periods';

it.each([
  ['2026-09-30T20:59:59.500Z', 'Europe/Istanbul', '2026-09-30', 1439],
  ['2026-09-30T21:00:00Z', 'Europe/Istanbul', '2026-10-01', 0],
  ['2027-03-28T01:00:00Z', 'Europe/Berlin', '2027-03-28', 180],
  ['2027-01-01T00:00:00Z', 'Asia/Kathmandu', '2027-01-01', 345],
  ['2027-01-01T02:00:00.123456Z', 'America/New_York', '2026-12-31', 1260],
])('%s in %s is on %s at minute %d', (instant, timeZone, date, minuteOfDay) => {
  expect(toWallTime(instant, timeZone)).toEqual({ date, minuteOfDay });
});

it.each([
  ['an ordinary time', '2027-03-28', 600, '2027-03-28T08:00:00.000Z'],
  ['a skipped time', '2027-03-28', 150, '2027-03-28T01:30:00.000Z'],
  ['a repeated time', '2027-10-31', 150, '2027-10-31T00:30:00.000Z'],
])('resolves %s on a day when Berlin changes its clocks', (_name, date, minuteOfDay, expected) => {
  expect(toInstant({ date, minuteOfDay }, 'Europe/Berlin')).toBe(expected);
});

it('starts a week on Monday, across a year boundary', () => {
  expect(getPeriodRange('2027-01-01', 'week')).toEqual({
    start_date: '2026-12-28',
    end_date: '2027-01-03',
  });
});

it('steps from the 31st to the last day of a shorter month', () => {
  expect(addPeriods('2027-03-31', 'month', -1)).toBe('2027-02-28');
});
