import { formatZoneOffset, searchTimeZones } from '@/utils/timeZones';

const TIME_ZONES = [
  { id: 'Asia/Karachi', city: 'Karaçi', country: 'Pakistan' },
  { id: 'Europe/Ankara', city: 'Ankara', country: 'Türkiye' },
  { id: 'Europe/Istanbul', city: 'İstanbul', country: 'Türkiye' },
  { id: 'Europe/London', city: 'Londra', country: 'Birleşik Krallık' },
];

it.each([
  ['ignores case and accents', 'BIRLESIK krallik', ['Europe/London']],
  ['matches the id', 'london', ['Europe/London']],
  ['ranks a word prefix first', 'ist', ['Europe/Istanbul', 'Asia/Karachi']],
  ['omits a zone that Intl does not know', 'türkiye', ['Europe/Istanbul']],
  ['returns at most limit zones', 'a', ['Asia/Karachi', 'Europe/Istanbul']],
])('searchTimeZones %s', (_name, query, expected) => {
  expect(searchTimeZones(TIME_ZONES, query, 2).map(({ id }) => id)).toEqual(expected);
});

it.each([
  ['Europe/London', '2027-01-22T12:00:00Z', 'GMT+00:00'],
  ['Europe/London', '2027-07-22T12:00:00Z', 'GMT+01:00'],
  ['America/St_Johns', '2027-01-22T12:00:00Z', 'GMT−03:30'],
])('formats the offset of %s at %s', (timeZoneId, instant, expected) => {
  expect(formatZoneOffset(instant, timeZoneId)).toBe(expected);
});
