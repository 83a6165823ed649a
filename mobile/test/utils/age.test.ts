import { getAgeInYears } from '@/utils/age';

it.each([
  ['1985-01-22', '2027-01-22', 42],
  ['1985-01-23', '2027-01-22', 41],
  ['2000-02-29', '2027-02-28', 26],
  ['2000-02-29', '2027-03-01', 27],
])('someone born on %s is, on %s, %i years old', (birthDate, today, expected) => {
  expect(getAgeInYears(birthDate, today)).toBe(expected);
});
