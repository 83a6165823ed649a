import type { OperationTotal } from '@/api/generated/api.schemas';
import { buildOperationSlices } from '@/utils/operationSlices';

import { buildShortcut } from '../support/builders';

function buildOperations(...labels: string[]): OperationTotal[] {
  return labels.map((label) => ({ type: 'income', label, amount: '10.00', count: 2 }));
}

it('uses the color of the shortcut whose label matches in any case or spacing', () => {
  const shortcuts = [buildShortcut({ label: 'Saç ekimi', color: 'teal' })];

  const [slice] = buildOperationSlices(buildOperations('SAÇ  EKİMİ'), shortcuts);

  expect(slice.tone).toBe('teal');
});

it('does not give a shortcut’s color to a larger operation without a shortcut', () => {
  const shortcuts = [buildShortcut({ label: 'B', color: 'blue' })];

  const slices = buildOperationSlices(buildOperations('A', 'B'), shortcuts);

  expect(slices.map(({ tone }) => tone)).toEqual(['violet', 'blue']);
});

it.each(['blue', 'slate'] as const)('keeps tones distinct when every shortcut is %s', (color) => {
  const labels = [...'ABCDEFGH'];
  const shortcuts = labels.map((label) => buildShortcut({ label, color }));

  const slices = buildOperationSlices(buildOperations(...labels), shortcuts);

  expect(new Set(slices.map(({ tone }) => tone)).size).toBe(6);
});

it('merges the operations after the fifth into one slice', () => {
  const slices = buildOperationSlices(buildOperations(...'ABCDEFGH'), []);

  expect(slices.map(({ amount }) => amount)).toEqual([1000, 1000, 1000, 1000, 1000, 3000]);
});
