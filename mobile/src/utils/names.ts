import { splitWords } from './text';

/** Return the words of name from the first one that is not an abbreviated title such as "Dr.". */
function splitNameWithoutTitles(name: string): string[] {
  const words = splitWords(name);
  const startIndex = words.findIndex((word) => !word.endsWith('.'));
  return words.slice(Math.max(startIndex, 0));
}

/** Return the first letters of the first and last name, in their original case. */
export function getInitials(name: string): string {
  const words = splitNameWithoutTitles(name);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map((word) => [...word][0]).join('');
}

export function getFirstName(name: string): string {
  return splitNameWithoutTitles(name)[0] ?? name;
}
