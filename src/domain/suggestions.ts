import type { ImportRow } from './import/types';
import { findPresetTemplate } from './rows';
import { getTemplateItemDetails } from './seeding';
import type { FocusAreas } from './types';
import {
  FORGOTTEN_ITEMS_TEMPLATE,
  ROOM_TEMPLATES,
  type SeedTemplate,
} from '../constants/templates';

export const SUGGESTION_TEMPLATES: SeedTemplate[] = [...ROOM_TEMPLATES, FORGOTTEN_ITEMS_TEMPLATE];

/** The first match decides, so "Kids' bedroom" resolves to Kids' Room and not to Bedroom. */
const ROOM_NAME_PATTERNS: [presetName: string, pattern: RegExp][] = [
  ['Bathroom', /\b(bath|shower|toilet|en.?suite|wc\b)/i],
  ["Kids' Room", /\b(kid|child|nursery|play|baby)/i],
  ['Bedroom', /\b(bed|guest|spare room|dorm)/i],
  ['Kitchen', /\b(kitchen|pantry)/i],
  ['Living Room', /\b(living|lounge|sitting|family room)/i],
  ['Dining Room', /\bdining/i],
  ['Garage', /\b(garage|shed|workshop)/i],
  ['Office', /\b(office|study)/i],
  ['Laundry', /\b(laundry|utility)/i],
];

/** Returns the preset that a room's name resembles, such as Bedroom for "Guest bedroom". */
export function findSimilarTemplate(roomName: string): SeedTemplate | undefined {
  const match = ROOM_NAME_PATTERNS.find(([, pattern]) => pattern.test(roomName));
  return match && findPresetTemplate(match[0]);
}

/** Returns the items of `template` in the form of an imported list, so that both share a preview. */
export function createSuggestedRows(template: SeedTemplate, focusAreas: FocusAreas): ImportRow[] {
  return template.items.map((templateItem, index) => ({
    lineNumber: index + 1,
    item: { ...getTemplateItemDetails(templateItem, focusAreas), packed: false },
    warnings: [],
    isValid: true,
  }));
}
