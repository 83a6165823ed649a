/**
 * Search by name and phone. It mirrors the server's patients/search.py.
 * Folded text has no upper-case letter, so the upper-case tokens here match only each other.
 */
import { buildSearchText, foldText, splitSearchTerms, transliterateText } from './search';
import { splitWords } from './text';

const PHONE_TERM = /^[0-9+()./-]+$/;
// E.164 calling codes are prefix-free: 1, 7, the two-digit codes listed here, else three digits.
const CALLING_CODE = /1|7|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|[1-9]\d\d/;
// Without the 00 prefix, only a number longer than a national one starts with a calling code.
const INTERNATIONAL_NUMBER = new RegExp(`^(?:00|(?=\\d{11}))(${CALLING_CODE.source})0?(\\d+)$`);
const UNKNOWN_CALLING_CODE = 'X';

// Hebrew and Arabic letters. These scripts leave most vowels unwritten.
const ABJAD_LETTER = /[\u05D0-\u06FF]/;

/** A patient matches if their search text contains one string of each list. */
export type PatientQuery = string[][];

/** Return the digits of text. A + before the first digit becomes 00. */
export function extractDigits(text: string): string {
  return foldText(text)
    .replace(/^\D*\+(?=.*\d)/, '00')
    .replace(/\D/g, '');
}

/** Return a stored number as typed, in international form, and with the trunk prefix 0. */
function listPhoneTokens(digits: string): string[] {
  const match = INTERNATIONAL_NUMBER.exec(digits);
  if (match) {
    const [, callingCode, nationalNumber] = match;
    return [digits, `00${callingCode}${nationalNumber}`, `0${nationalNumber}`];
  }
  const nationalNumber = digits.replace(/^0/, '');
  return digits ? [`${UNKNOWN_CALLING_CODE}${nationalNumber}`, `0${nationalNumber}`] : [];
}

/** A number searched with its calling code also matches one that is stored without it. */
function listPhoneAlternatives(digits: string): string[] {
  const match = INTERNATIONAL_NUMBER.exec(digits);
  if (!match) {
    return [digits];
  }
  const [, callingCode, nationalNumber] = match;
  return [digits, `00${callingCode}${nationalNumber}`, `${UNKNOWN_CALLING_CODE}${nationalNumber}`];
}

/** Return a whole-word token of each word's consonants: " MHMD " for Muhammad and محمد. */
function listConsonantTokens(words: string[]): string[] {
  return words
    .map((word) => transliterateText(word).replace(/[aeiouwy]|h$/g, ''))
    .filter((consonants) => /^[a-z]+$/.test(consonants))
    .map((consonants) => ` ${consonants.toUpperCase()} `.replace(/(.)\1+/g, '$1'));
}

export function buildPatientSearchText(fullName: string, phone: string | null): string {
  const abjadWords = splitSearchTerms(fullName).filter((word) => ABJAD_LETTER.test(word));
  return [
    ...listPhoneTokens(extractDigits(phone ?? '')),
    buildSearchText(fullName, extractDigits(fullName)),
    ...listConsonantTokens(abjadWords),
  ].join(' ');
}

/** Separate the words of a search into those of a name and those of a phone number. */
export function splitNameAndPhone(query: string): { name: string; phone: string } {
  const words = splitWords(query);
  const phoneWords = words.filter((word) => PHONE_TERM.test(foldText(word)));
  const nameWords = words.filter((word) => !phoneWords.includes(word));
  return { name: nameWords.join(' '), phone: phoneWords.join(' ') };
}

export function parsePatientQuery(query: string): PatientQuery {
  const { name, phone } = splitNameAndPhone(query);
  const conditions = splitSearchTerms(name).map((term) => [term, ...listConsonantTokens([term])]);
  const digits = extractDigits(phone);
  return digits ? [...conditions, listPhoneAlternatives(digits)] : conditions;
}

export function matchesPatientQuery(searchText: string, query: PatientQuery): boolean {
  return query.every((alternatives) => alternatives.some((text) => searchText.includes(text)));
}
