import { parseCodeInput } from '@/utils/codeInput';

it.each([
  ['a typed digit', '48', '481', '481'],
  ['a backspace', '481902', '48190', '48190'],
  ['a pasted code with spaces', '', ' 481 902\n', '481902'],
  ['a pasted sentence', '', 'Your code is 481902. It works for 10 minutes.', '481902'],
  ['a code pasted after a partial one', '48', '48481902', '481902'],
  ['a code pasted after a wrong one', '111111', '111111481902', '481902'],
  ['a digit typed after a wrong code', '111111', '1111114', '4'],
])('handles %s', (_name, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
