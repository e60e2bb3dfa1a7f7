import { calculatePriority } from './seeding';
import { collapseWhitespace, sanitizeName } from './text';
import {
  CATEGORIES,
  type Category,
  type FocusAreas,
  type ItemDetails,
  type Priority,
} from './types';
import { validateItemName, validateQuantity, type ValidationMessage } from './validation';
import { ESSENTIAL_TERMS, TERMS_BY_CATEGORY } from '../constants/householdItems';

const QUANTITY_PATTERNS = [
  // "6x Mugs" and "6 x Mugs", but not the dimensions in "2 x 4 timber".
  /^(?<quantityText>\d+)(?:[x×] | [x×] (?!\d))(?<name>.+)$/i,
  // "Mugs x6" and "Mugs ×6".
  /^(?<name>.+) [x×](?<quantityText>\d+)$/i,
  // "Mugs x 6" and "Mugs×6", but not the dimensions in "Rug 5 x 7".
  /^(?<name>.*[^\d ])(?: [x×] |×)(?<quantityText>\d+)$/i,
  // "Mugs (6)", but not the year in "Photos (2019)".
  /^(?<name>.+) \((?!(?:19|20)\d\d\))[x×]?(?<quantityText>\d+)\)$/i,
];

/** Separates a quantity marker from the name. `quantityText` is not validated. */
export function splitQuantity(input: string): { name: string; quantityText: string } {
  const text = collapseWhitespace(sanitizeName(input));
  for (const pattern of QUANTITY_PATTERNS) {
    const { name, quantityText } = pattern.exec(text)?.groups ?? {};
    if (name && quantityText) return { name, quantityText };
  }
  return { name: text, quantityText: '1' };
}

const CATEGORY_BY_TERM = new Map(
  CATEGORIES.flatMap((category) =>
    TERMS_BY_CATEGORY[category].map((term) => [term, category] as const),
  ),
);

/**
 * Lists the terms to look up for `name`, most specific first. The last noun of a phrase names the
 * object: "sofa cushions" are cushions, and "mirror for the hall" is a mirror.
 */
function getLookupTerms(name: string): string[] {
  const [subject = ''] = name.toLowerCase().split(/ (?:for|from|in|on|with|under|-) |\(/);
  return subject.split(/,| and | & | or /).flatMap((phrase) => {
    const words = phrase.match(/[a-z]+/g) ?? [];
    return [words.slice(-2).join(' '), words.at(-1) ?? ''].flatMap((term) => [
      term,
      term.replace(/s$/, ''),
      term.replace(/es$/, ''),
    ]);
  });
}

export function inferCategory(name: string): Category {
  const categories = getLookupTerms(name).map((term) => CATEGORY_BY_TERM.get(term));
  return categories.find((category) => category !== undefined) ?? 'GENERAL';
}

export function inferPriority(name: string, category: Category, focusAreas: FocusAreas): Priority {
  const isEssential = getLookupTerms(name).some((term) => ESSENTIAL_TERMS.includes(term));
  return calculatePriority({ category, defaultPriority: 'MEDIUM', isEssential }, focusAreas);
}

export function validateQuickAdd(input: string): ValidationMessage {
  const { name, quantityText } = splitQuantity(input);
  return validateItemName(name) ?? validateQuantity(quantityText);
}

export function parseQuickAdd(input: string, focusAreas: FocusAreas): ItemDetails {
  const { name, quantityText } = splitQuantity(input);
  const category = inferCategory(name);
  const priority = inferPriority(name, category, focusAreas);
  return { name, category, priority, quantity: Number(quantityText), note: null };
}
