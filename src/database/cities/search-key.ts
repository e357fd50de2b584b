import { normalizeSearchText } from '../search-text';

/** White space, zero-width and direction marks, dashes, and the punctuation of place names. */
const WORD_SEPARATORS = /[\s\u200b-\u2015\-.,;:!?/()[\]'`´‘’ʻʼʹʾʿ"“”।]+/;

const NAME_ABBREVIATIONS = new Map([
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['st', 'saint'],
  ['ste', 'sainte'],
]);

/** Starts a phonetic key. It is a word separator, so no name key starts with it. */
const PHONETIC_KEY_PREFIX = '-';

/** Fewer letters match too many unrelated names. */
const MINIMUM_PHONETIC_LETTERS = 4;

/** Returns the normalized words of text. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replaceAll('&', ' and ')
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '');
}

/**
 * Returns the index key of a city name. It has no spaces, so "Sultan Pur" equals "Sultanpur".
 * The last word is never expanded, because "st" may be the start of "Stockholm".
 */
export function createNameKey(words: string[]): string {
  return words
    .map((word, index) => (index < words.length - 1 ? expandAbbreviation(word) : word))
    .join('');
}

/** Returns the key of a region, a country or both. Nothing is expanded, because "MT" is Montana. */
export function createRegionKey(words: string[]): string {
  return words.join('');
}

/**
 * Returns a key shared by the romanizations of a name ("Bangalore", "Banglore"): its first letter
 * and its consonants, without "h" or repetitions. Returns null for a short or non-Latin nameKey.
 */
export function createPhoneticKey(nameKey: string): string | null {
  const consonants = nameKey.slice(1).replace(/[aeiouyh]/g, '');
  const letters = (nameKey.charAt(0) + consonants).replaceAll('w', 'v').replace(/(.)\1+/g, '$1');
  const isDistinctive = /^[a-z]+$/.test(letters) && letters.length >= MINIMUM_PHONETIC_LETTERS;
  return isDistinctive ? PHONETIC_KEY_PREFIX + letters : null;
}

function expandAbbreviation(word: string): string {
  return NAME_ABBREVIATIONS.get(word) ?? word;
}
