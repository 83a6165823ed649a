export const CODE_LENGTH = 6;

/**
 * Return the code after its input changed from previousCode to text. Digits that do not fit beside
 * previousCode replace it, so a wrong or partial code need not be deleted before typing or pasting.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const code = digits.length > CODE_LENGTH ? digits.replace(previousCode, '') : digits;
  return code.slice(0, CODE_LENGTH);
}
