import { foldText } from './search';

// ~ follows every ASCII letter, so each of these sorts directly after the letter that it maps to.
const TURKISH_LETTER_KEYS: Record<string, string> = {
  ç: 'c~',
  ğ: 'g~',
  ı: 'h~',
  ö: 'o~',
  ş: 's~',
  ü: 'u~',
};

/**
 * Return a key that compares in Turkish alphabetical order. Intl.Collator is not used, because
 * Hermes makes a call into the platform for each comparison.
 */
export function buildTurkishSortKey(text: string): string {
  const lowerCaseText = text.normalize('NFC').replaceAll('I', 'ı').toLowerCase();
  return foldText(lowerCaseText.replace(/[çğıöşü]/g, (letter) => TURKISH_LETTER_KEYS[letter]));
}

export function sortByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);
}
