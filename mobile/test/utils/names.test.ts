import { getInitials } from '@/utils/names';

it.each([
  ['Ayşe Nur Işık', 'AI'],
  ['Op. Dr. İpek Şahin', 'İŞ'],
  ['Elif', 'E'],
  ['A. K.', 'AK'],
  [' ', ''],
])('getInitials(%j) is %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
