import {
  array,
  boolean,
  constant,
  constantFrom,
  integer,
  oneof,
  option,
  record,
  string,
  tuple,
  uniqueArray,
} from 'fast-check';

import { createTestPlan } from './plans';
import { getNameKey, sanitizeName, sanitizeNote, truncateText } from '../../src/domain/text';
import { CATEGORIES, PRIORITIES } from '../../src/domain/types';

/** Fragments that mean something to a parser, to SQL or to JSON. */
const SYNTAX_FRAGMENTS = [
  ...[
    '[x] ',
    '[ ] ',
    '- ',
    '## ',
    '**',
    ':',
    '1. ',
    '☑',
    '•',
    ' x2',
    ' ×3',
    '2x ',
    ' (4)',
    ' (1/2)',
  ],
  ...[' (Fragile, HIGH)', 'Timeline', 'Boxes', 'Box 1 — ', ' — suggested 2027-01-12', 'Kitchen'],
  ...['Item', 'Room', 'Qty', ',', ';', '|', '\t', '"', "'", '\\', '\n', '\r\n', '  ', '--', 'null'],
];

export const trickyText = array(
  oneof(
    { weight: 3, arbitrary: constantFrom(...SYNTAX_FRAGMENTS) },
    string({ unit: 'binary' }),
    string({ unit: 'grapheme' }),
    string(),
  ),
  { minLength: 1 },
).map((fragments) => fragments.join(''));

function defineName(maxLength) {
  return trickyText.map((text) => truncateText(sanitizeName(text), maxLength)).filter(Boolean);
}

export const itemDetails = record({
  name: defineName(60),
  category: constantFrom(...CATEGORIES),
  priority: constantFrom(...PRIORITIES),
  quantity: integer({ min: 1, max: 999 }),
  note: option(trickyText.map((text) => sanitizeNote(truncateText(text, 200)))),
});

const item = tuple(itemDetails, oneof(record({ packed: boolean() }), constant({ box: 1 }))).map(
  ([details, packing]) => ({ ...details, ...packing }),
);

const box = record({ label: option(defineName(30)), openFirst: boolean(), arrived: boolean() });

export const validPlan = tuple(
  uniqueArray(tuple(defineName(30), array(item, { maxLength: 5 })), {
    minLength: 1,
    maxLength: 5,
    selector: ([name]) => getNameKey(name),
  }),
  array(box, { maxLength: 3 }),
).map(([rooms, boxes]) =>
  createTestPlan(Object.fromEntries(rooms), {
    boxes: boxes.map((fields) => ({ ...fields, room: rooms[0][0] })),
  }),
);
