import { countPeriodsBetween, isClinicDate, listPeriodDates } from '@/utils/dateRanges';

it('lists a week from Monday across the end of a year', () => {
  const dates = listPeriodDates('2027-01-01', 'week');

  expect([dates.length, dates[0], dates[6]]).toEqual([7, '2026-12-28', '2027-01-03']);
});

it.each([
  ['2027-03-27', '2027-03-29', 'day', 2],
  ['2027-01-18', '2027-01-24', 'week', 0],
  ['2027-01-24', '2027-01-25', 'week', 1],
  ['2027-01-01', '2026-12-31', 'month', -1],
] as const)('counts from %s to %s in %ss', (startDate, endDate, period, expectedCount) => {
  expect(countPeriodsBetween(startDate, endDate, period)).toBe(expectedCount);
});

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-01-22T10:00', false],
  ['tomorrow', false],
])('isClinicDate(%j) is %s', (text, expected) => {
  expect(isClinicDate(text)).toBe(expected);
});
