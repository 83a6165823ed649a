import { formatPhone, getDialString, normalizePhone } from '@/utils/phone';

it.each([
  ['0532 000 00 01', 'TR', '+905320000001'],
  ['5320000001', 'TR', '+905320000001'],
  ['90 532 000 00 01', 'TR', '+905320000001'],
  ['0049 151 0000 0000', 'US', '+4915100000000'],
  ['\u202a+44 (0)7400 000001\u202c', null, '+447400000001'],
])('normalizePhone reads %s in %s as %s', (text, country, expected) => {
  expect(normalizePhone(text, country)).toBe(expected);
});

it.each([
  ['0532 000', 'TR'],
  ['0532 000 00 01 (Eşi)', 'TR'],
  ['0212 000 00 01 ext. 12', 'TR'],
  ['0532 000 00 01', null],
  ['0532 000 00 01', 'Atlantis'],
])('normalizePhone keeps %s in %s as typed', (text, country) => {
  expect(normalizePhone(text, country)).toBe(text);
});

it.each([
  ['+905320000001', '+90 532 000 00 01'],
  ['+9', '+9'],
  ['0532 000', '0532 000'],
])('formatPhone shows %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

it.each([
  ['+90 (532) 000-00-01', '+905320000001'],
  ['0532 000 00 01 / 0212 000 00 02', '05320000001'],
  ['Ask the hotel', ''],
])('getDialString turns %s into "%s"', (phone, expected) => {
  expect(getDialString(phone)).toBe(expected);
});
