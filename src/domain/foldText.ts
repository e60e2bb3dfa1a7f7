/**
 * Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and apostrophes. Other
 * combining marks, such as Devanagari vowel signs, distinguish words and are kept.
 */
const IGNORED_CHARACTERS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]|['’]/g;

/** Letters that Unicode normalization does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes the differences of case and accent, for searching and sorting. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}
