import { getCountryName, searchCountries } from '@/i18n/countries';

it.each([
  ['DE', 'en', 'Germany'],
  ['DE', 'tr', 'Almanya'],
  ['Kuzey Kıbrıs', 'en', 'Kuzey Kıbrıs'],
] as const)('names %s in %s "%s"', (country, locale, expected) => {
  expect(getCountryName(country, locale)).toBe(expected);
});

it.each([
  ['ger', 'en', 'DE'],
  ['germany', 'tr', 'DE'],
  ['ISVIC', 'tr', 'CH'],
  ['ingiltere', 'tr', 'GB'],
  ['turkey', 'en', 'TR'],
] as const)('the search "%s" in %s lists %s first', (query, locale, expected) => {
  expect(searchCountries(query, locale)[0]).toBe(expected);
});
