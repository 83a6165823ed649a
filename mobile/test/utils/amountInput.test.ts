import { applyKey, createAmountInput, getInputTotal, type KeypadKey } from '@/utils/amountInput';

const NAMED_KEYS: Record<string, KeypadKey> = { '.': 'decimal', '<': 'backspace', '+': 'plus' };

function typeKeys(keys: string, prefilledAmount = 0) {
  const keypadKeys = keys.split(' ').map((key) => NAMED_KEYS[key] ?? key);
  return getInputTotal(keypadKeys.reduce(applyKey, createAmountInput(prefilledAmount)));
}

it.each([
  ['1 2 . 3 4', 1234],
  ['1 9 . 9 9', 1999],
  ['. 5', 50],
  ['1 2 .', 1200],
  ['00 7', 700],
  ['5 00', 50_000],
  ['1 . 5 00', 150],
  ['1 . . 5', 150],
  ['1 . 2 3 9', 123],
  ['1 2 <', 100],
  ['< <', 0],
  ['. 1 + . 2', 30],
  ['+ 5 + + 6', 1100],
  ['1 2 + < 3', 12_300],
])('keys %s give %d minor units', (keys, expected) => {
  expect(typeKeys(keys)).toBe(expected);
});

it('ignores a digit that would exceed the largest amount', () => {
  expect(typeKeys('9 9 9 9 9 9 9 9 9 9 9 . 9 9 + 1')).toBe(999_999_999_999);
});

describe('with a prefilled 125,000', () => {
  it.each([
    ['a backspace removes one digit', '<', 1_250_000],
    ['a first digit replaces it', '7', 700],
    ['the plus key adds to it', '+ 5', 12_500_500],
    ['a digit after a backspace is appended', '< 5', 12_500_500],
  ])('%s', (_name, keys, expected) => {
    expect(typeKeys(keys, 12_500_000)).toBe(expected);
  });
});
