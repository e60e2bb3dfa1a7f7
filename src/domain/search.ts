import type { Box, Item } from './types';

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

const BOX_REFERENCE = /\bbox\s*#?(\d+)\b/;

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}

// Items are immutable, so the folded text of an item never changes.
const searchTextCache = new WeakMap<Item, string>();

function getSearchText(item: Item): string {
  let searchText = searchTextCache.get(item);
  if (searchText === undefined) {
    searchText = foldText(`${item.name} ${item.note ?? ''}`);
    searchTextCache.set(item, searchText);
  }
  return searchText;
}

function filterByWords(items: Item[], foldedQuery: string): Item[] {
  const words = foldedQuery.split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => words.every((word) => getSearchText(item).includes(word)));
}

/**
 * Returns the items whose name or note contains every word of `query`. "box 7" restricts the search
 * to the contents of that box, if it exists.
 */
export function searchItems(items: Item[], boxes: Box[], query: string): Item[] {
  const foldedQuery = foldText(query);
  const boxNumber = Number(BOX_REFERENCE.exec(foldedQuery)?.[1]);
  const box = boxes.find(({ number }) => number === boxNumber);
  if (!box) return filterByWords(items, foldedQuery);
  const contents = items.filter((item) => item.boxId === box.id);
  return filterByWords(contents, foldedQuery.replace(BOX_REFERENCE, ''));
}
