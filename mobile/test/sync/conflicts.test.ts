import { mergeTexts } from '@/sync/conflicts';
import type { Mutation } from '@/sync/mutation';

import { buildTransaction } from '../support/builders';

it.each([
  [
    'both appended',
    'Paid.',
    'Paid. Receipt given.',
    'Paid. In cash.',
    'Paid. Receipt given.\n\nIn cash.',
  ],
  ['one extended the last word', 'Room 1', 'Room 1 today', 'Room 12', 'Room 1 today\n\nRoom 12'],
  ['both started from no note', null, 'Theirs', 'Mine', 'Theirs\n\nMine'],
  ['one cleared the note', 'Paid.', null, 'Mine', null],
])('merges notes when %s', (_name, baseText, currentText, ownText, expected) => {
  const mutation: Mutation = {
    id: 'mutation',
    queuedAt: 1,
    entity: 'transaction',
    action: 'update',
    status: 'rejected',
    record: buildTransaction({ note: ownText }),
    previousValues: { note: baseText },
    rejection: { code: 'edit_conflict', message: '', current_record: { note: currentText } },
  };

  expect(mergeTexts(mutation, 'note')).toBe(expected);
});
