import { MAX_AMOUNT, type MinorUnits, toDecimalString, toMinorUnits } from './money';

type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '00';
export type KeypadKey = DigitKey | 'decimal' | 'backspace' | 'plus';

/** The keypad's state. It is independent of the locale, so displayed text is never parsed. */
export interface AmountInput {
  /** The terms that the plus key has completed. */
  addends: MinorUnits[];
  /** The term being typed, such as "", "12", "12." or "12.3". */
  currentTerm: string;
  /** True until the first key press. A digit then replaces currentTerm. */
  isPrefilled: boolean;
}

function toTerm(amount: MinorUnits): string {
  return amount === 0 ? '' : toDecimalString(amount).replace('.00', '');
}

export function createAmountInput(amount: MinorUnits): AmountInput {
  return { addends: [], currentTerm: toTerm(amount), isPrefilled: true };
}

export function getInputTotal({ addends, currentTerm }: AmountInput): MinorUnits {
  return addends.reduce((sum, addend) => sum + addend, toMinorUnits(currentTerm));
}

/** A digit that would add a third decimal, or take the total past MAX_AMOUNT, is ignored. */
function appendDigit(input: AmountInput, digit: string): AmountInput {
  const currentTerm = input.currentTerm === '0' ? digit : input.currentTerm + digit;
  const nextInput = { ...input, currentTerm };
  return /\.\d{3}/.test(currentTerm) || getInputTotal(nextInput) > MAX_AMOUNT ? input : nextInput;
}

function appendDecimalSeparator(input: AmountInput): AmountInput {
  const { currentTerm } = input;
  return currentTerm.includes('.') ? input : { ...input, currentTerm: `${currentTerm || '0'}.` };
}

function removeLastCharacter(input: AmountInput): AmountInput {
  const { addends, currentTerm } = input;
  if (currentTerm === '' && addends.length > 0) {
    return {
      ...input,
      addends: addends.slice(0, -1),
      currentTerm: toTerm(addends[addends.length - 1]),
    };
  }
  return { ...input, currentTerm: currentTerm.slice(0, -1) };
}

function completeTerm(input: AmountInput): AmountInput {
  const addend = toMinorUnits(input.currentTerm);
  return addend === 0 ? input : { ...input, addends: [...input.addends, addend], currentTerm: '' };
}

export function applyKey(previousInput: AmountInput, key: KeypadKey): AmountInput {
  const input = { ...previousInput, isPrefilled: false };
  if (key === 'backspace') {
    return removeLastCharacter(input);
  }
  if (key === 'plus') {
    return completeTerm(input);
  }
  if (previousInput.isPrefilled) {
    input.currentTerm = '';
  }
  return key === 'decimal' ? appendDecimalSeparator(input) : [...key].reduce(appendDigit, input);
}
