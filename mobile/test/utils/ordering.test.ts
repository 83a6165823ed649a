import { moveItem, sortByIds } from '@/utils/ordering';

it.each([
  [0, 2, 'BCAD'],
  [3, 0, 'DABC'],
  [1, 3, 'ACDB'],
  [1, 1, 'ABCD'],
])('moves the item at index %i of ABCD to index %i', (fromIndex, toIndex, expected) => {
  expect(moveItem([...'ABCD'], fromIndex, toIndex)).toEqual([...expected]);
});

it.each([
  ['follows the ids', 'CAB', 'CAB'],
  ['ignores an unknown id', 'CXAB', 'CAB'],
  ['puts unlisted items last', 'C', 'CAB'],
])('sortByIds %s', (_name, ids, expected) => {
  const items = [{ id: 'A' }, { id: 'B' }, { id: 'C' }];

  expect(sortByIds(items, [...ids]).map(({ id }) => id)).toEqual([...expected]);
});
