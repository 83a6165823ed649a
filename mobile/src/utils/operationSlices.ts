import type { OperationTotal, ShortcutRead } from '@/api/generated/api.schemas';
import type { Tone } from '@/theme/colors';

import { type MinorUnits, toMinorUnits } from './money';
import { buildOperationKey } from './transactionFilters';

const MAX_SLICE_COUNT = 6;
const REMAINDER_TONE = 'slate';
// Green and red come last, because they resemble teal and amber and also mean income and expense.
const FALLBACK_TONES: Tone[] = ['blue', 'violet', 'pink', 'teal', 'amber', 'slate', 'green', 'red'];

export interface OperationSlice {
  /** One operation, except in the last slice, which can hold all the remaining ones. */
  operations: OperationTotal[];
  amount: MinorUnits;
  transactionCount: number;
  tone: Tone;
}

function findShortcutTone(operation: OperationTotal, shortcuts: ShortcutRead[]): Tone | undefined {
  const operationKey = buildOperationKey(operation.label);
  return shortcuts.find(
    ({ type, label }) => type === operation.type && buildOperationKey(label) === operationKey,
  )?.color;
}

/** Keep the first use of each available preferred tone, and fill the gaps with unused tones. */
function assignDistinctTones(preferredTones: (Tone | undefined)[], availableTones: Tone[]): Tone[] {
  const keptTones = preferredTones.map((tone, index) =>
    tone && availableTones.includes(tone) && preferredTones.indexOf(tone) === index ? tone : null,
  );
  const unusedTones = availableTones.filter((tone) => !keptTones.includes(tone));
  return keptTones.map((tone) => tone ?? unusedTones.shift()!);
}

export function buildSlice(operations: OperationTotal[], tone: Tone): OperationSlice {
  return {
    operations,
    amount: operations.reduce((sum, { amount }) => sum + toMinorUnits(amount), 0),
    transactionCount: operations.reduce((sum, { count }) => sum + count, 0),
    tone,
  };
}

/** Divide operations, largest first, into a ring's slices. No two slices share a tone. */
export function buildOperationSlices(
  operations: OperationTotal[],
  shortcuts: ShortcutRead[],
): OperationSlice[] {
  const hasRemainder = operations.length > MAX_SLICE_COUNT;
  const largest = hasRemainder ? operations.slice(0, MAX_SLICE_COUNT - 1) : operations;
  const tones = assignDistinctTones(
    largest.map((operation) => findShortcutTone(operation, shortcuts)),
    FALLBACK_TONES.filter((tone) => !hasRemainder || tone !== REMAINDER_TONE),
  );
  const slices = largest.map((operation, index) => buildSlice([operation], tones[index]));
  return hasRemainder
    ? [...slices, buildSlice(operations.slice(largest.length), REMAINDER_TONE)]
    : slices;
}
