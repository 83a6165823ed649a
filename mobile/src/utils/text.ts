/** Return trimmed text, or null if it is blank: the API's form of an empty optional field. */
export function trimToNull(text: string): string | null {
  return text.trim() || null;
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** A check for typing errors. The server does the full validation. */
export function isEmailAddress(text: string): boolean {
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text.trim());
}

/** Remove what PostgreSQL cannot store: U+0000, and the half of a surrogate pair left by a cut. */
export function removeUnstorableCharacters(text: string): string {
  return [...text].filter((character) => !/^[\0\uD800-\uDFFF]$/.test(character)).join('');
}
