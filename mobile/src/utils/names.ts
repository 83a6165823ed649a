import { splitWords } from './text';

/** Return the first letters of the first and last word, in their original case. */
export function getInitials(name: string): string {
  const words = splitWords(name);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map((word) => [...word][0]).join('');
}

/** Return the first word that is not an abbreviated title such as "Dr.". */
export function getFirstName(name: string): string {
  return splitWords(name).find((word) => !word.endsWith('.')) ?? name;
}
