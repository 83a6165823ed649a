/** Search that ignores case, accents and word order. It mirrors the server's search.py. */
import anyAscii from 'any-ascii';

import { splitWords } from './text';

const MARKS_AND_FORMAT_CHARACTERS = /[\p{Mn}\p{Cf}]/gu;
// Latin letters without a decomposition (ı, ł, ß), typographic dashes and quotes, and all digits.
const ASCII_VARIANTS = /[\u00C0-\u02FF\u1E9E\u2010-\u201F\p{Nd}]/gu;
const APOSTROPHES = /['`]/g;
// anyAscii would spell out the name of each emoji.
const SYMBOLS = /\p{So}/gu;

/** Remove case, accents and apostrophes, and keep the script. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(MARKS_AND_FORMAT_CHARACTERS, '')
    .replace(ASCII_VARIANTS, anyAscii)
    .replace(APOSTROPHES, '')
    .toLowerCase()
    .replaceAll('ς', 'σ');
}

/** Return text folded and in Latin letters. */
export function transliterateText(text: string): string {
  return foldText(anyAscii(text.normalize('NFC').replace(SYMBOLS, '')));
}

/** Return each distinct word of values, folded, in its own script and in Latin letters. */
export function buildSearchText(...values: (string | null | undefined)[]): string {
  const text = values.filter(Boolean).join(' ');
  return [...new Set(splitWords(`${foldText(text)} ${transliterateText(text)}`))].join(' ');
}

export function splitSearchTerms(query: string): string[] {
  return splitWords(foldText(query));
}

/** Whether searchText, from buildSearchText, contains every term from splitSearchTerms. */
export function matchesSearchTerms(searchText: string, terms: string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}
