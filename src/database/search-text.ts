/** The Combining Diacritical Marks block. Indic vowel signs lie outside it and are kept. */
const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** Lower-case letters that Unicode decomposition does not reduce to a base letter. */
const LETTER_FOLDS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};

const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/** Folds the case and diacritics of text for comparison. Punctuation and spaces are kept. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_DIACRITICS, '')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter] ?? letter);
}
