import { mergeTransactionLists } from '@/sync/mergeTransactionLists';

import { buildTransaction } from '../support/builders';

/** Each row occurs at one of hours, which is also its id. */
function buildList(requestedAt: number, hours: string[], amount = '100.00') {
  const value = hours.map((hour) =>
    buildTransaction({ id: hour, amount, occurred_at: `2027-01-22T${hour}:00:00Z` }),
  );
  return { value, requestedAt };
}

it('continues a newer list with the earlier rows of an older list', () => {
  const merged = mergeTransactionLists([buildList(2, ['12', '11']), buildList(1, ['11', '10'])]);

  expect(merged.value.map(({ id }) => id)).toEqual(['12', '11', '10']);
});

it('takes the values of a row from the newest list', () => {
  const merged = mergeTransactionLists([buildList(2, ['10'], '150.00'), buildList(1, ['10'])]);

  expect(merged.value).toMatchObject([{ amount: '150.00' }]);
});

it('drops a row that is missing from the time span of a newer list', () => {
  const merged = mergeTransactionLists([buildList(1, ['11', '10']), buildList(2, ['12', '10'])]);

  expect(merged.value.map(({ id }) => id)).toEqual(['12', '10']);
});

it('has the earliest requestedAt, so that later mutations are overlaid on all rows', () => {
  expect(mergeTransactionLists([buildList(7, []), buildList(3, [])]).requestedAt).toBe(3);
});
