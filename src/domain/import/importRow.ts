import { MAX_ITEM_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';
import { strings } from '../../locales/en';
import { inferCategory, inferPriority } from '../quickAdd';
import { sanitizeName, sanitizeNote, truncateText } from '../text';
import type { FocusAreas } from '../types';
import { parseQuantity } from '../validation';
import { parseCategory, parsePacked, parsePriority } from './cellValues';
import type { ImportRow, RawItem } from './types';

const MAX_QUOTED_VALUE_LENGTH = 30;
const VALIDATED_FIELDS = ['quantity', 'category', 'priority', 'packed'] as const;

/** Spreadsheets may format a whole number as "2.0" or "2,00". Three zeros would be a thousand. */
const ZERO_FRACTION = /[.,]0{1,2}$/;

function getLengthWarnings(isNameShortened: boolean, isNoteShortened: boolean): string[] {
  const { nameAndNoteShortened, nameShortened, noteShortened } = strings.importWarnings;
  if (isNameShortened) return [isNoteShortened ? nameAndNoteShortened : nameShortened];
  return isNoteShortened ? [noteShortened] : [];
}

/** Validates `raw`. A missing or rejected value gets the default that quick add would give it. */
export function createImportRow(
  raw: RawItem,
  lineNumber: number,
  focusAreas: FocusAreas,
): ImportRow {
  const values = {
    quantity:
      parseQuantity((raw.quantity ?? '').normalize('NFKC').replace(ZERO_FRACTION, '')) ?? undefined,
    category: parseCategory(raw.category ?? ''),
    priority: parsePriority(raw.priority ?? ''),
    packed: parsePacked(raw.packed ?? ''),
  };
  const rejectedFields = VALIDATED_FIELDS.filter(
    (field) => raw[field] && values[field] === undefined,
  );

  const fullName = sanitizeName(raw.name);
  const name = truncateText(fullName, MAX_ITEM_NAME_LENGTH);
  const noteLines = [
    name === fullName ? '' : fullName,
    raw.note?.trim(),
    ...rejectedFields.map((field) => `${strings.itemFields[field]}: ${raw[field]}`),
  ];
  const fullNote = sanitizeNote(noteLines.filter(Boolean).join('\n'));
  const note = fullNote && truncateText(fullNote, MAX_NOTE_LENGTH);

  const category = values.category ?? inferCategory(name);
  const priority = values.priority ?? inferPriority(name, category, focusAreas);
  return {
    lineNumber,
    item: {
      name,
      category,
      priority,
      note,
      quantity: values.quantity ?? 1,
      packed: values.packed ?? false,
    },
    warnings: [
      ...(raw.hasExtraCells ? [strings.importWarnings.extraCells] : []),
      ...rejectedFields.map((field) =>
        strings.importWarnings[field](truncateText(raw[field] ?? '', MAX_QUOTED_VALUE_LENGTH)),
      ),
      ...getLengthWarnings(name !== fullName, note !== fullNote),
    ],
    isValid: !raw.hasExtraCells && !rejectedFields.includes('quantity'),
  };
}
