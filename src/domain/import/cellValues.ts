import type { Category, Priority } from '../types';

/** Returns a function that maps each spelling to its value, ignoring case and outer whitespace. */
function createLookup<T>(entries: [T, string[]][]): (text: string) => T | undefined {
  const valuesBySpelling = new Map(
    entries.flatMap(([value, spellings]) =>
      spellings.map((spelling) => [spelling, value] as const),
    ),
  );
  // U+FE0F selects the emoji form of a tick and is invisible.
  return (text) => valuesBySpelling.get(text.trim().toLowerCase().replace('\ufe0f', ''));
}

export const parseCategory = createLookup<Category>([
  ['FRAGILE', ['fragile', 'breakable']],
  ['HEAVY', ['heavy']],
  ['GENERAL', ['general']],
]);

export const parsePriority = createLookup<Priority>([
  ['HIGH', ['high']],
  ['MEDIUM', ['medium', 'med']],
  ['LOW', ['low']],
]);

export const parsePacked = createLookup<boolean>([
  [true, ['yes', 'y', 'true', '1', 'x', '[x]', 'packed', 'done', '✓', '✔', '☑', '✅']],
  [false, ['', 'no', 'n', 'false', '0', '-', '[ ]', '[]', 'unpacked', 'not packed', 'to do', '☐']],
]);

/** A horizontal rule, a code fence or the separator row of a Markdown table. */
export function isOnlyMarkup(text: string): boolean {
  return /^[-=_*~#|:`,; ]+$/.test(text);
}
