import { buildPatch, listPatchFields } from '@/utils/patches';

const FIELDS = { label: 'Consultation', amount: '1500.00', currency: 'TRY', tags: ['a'] };

it.each([
  [{}, []],
  [{ label: 'Muayene' }, ['label']],
  [{ amount: '1750.00' }, ['amount', 'currency']],
  [{ tags: ['a'] }, []],
  [{ tags: ['a', 'b'] }, ['tags']],
])('for the edit %j, sends the fields %j', (changes, expected) => {
  expect(listPatchFields(FIELDS, { ...FIELDS, ...changes }, ['amount', 'currency'])).toEqual(
    expected,
  );
});

it('pairs each sent field with the value that the user saw', () => {
  expect(buildPatch(FIELDS, { ...FIELDS, label: 'Muayene' }, ['label'])).toEqual({
    label: 'Muayene',
    expected_values: { label: 'Consultation' },
  });
});
