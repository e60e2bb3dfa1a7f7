import { foldText } from './foldText';
import { memoizeByIdentity } from './memoizeByIdentity';
import type { Box, Item } from './types';

const BOX_REFERENCE = /\bbox\s*#?(\d+)\b/;

const getSearchText = memoizeByIdentity((item: Item) =>
  foldText(`${item.name} ${item.note ?? ''}`),
);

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
