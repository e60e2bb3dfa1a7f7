import { isValid } from 'date-fns/isValid';
import * as v from 'valibot';

import {
  MAX_BOX_COUNT,
  MAX_ITEM_COUNT,
  MAX_QUANTITY,
  MAX_ROOM_COUNT,
} from '../../constants/limits';
import { parseLocalDate } from '../dates';
import { getNameKey, sanitizeName, sanitizeNote } from '../text';
import { CATEGORIES, MILESTONE_KEYS, PRIORITIES, type Plan } from '../types';
import {
  validateBoxLabel,
  validateItemName,
  validateNote,
  validateRoomName,
  type ValidationMessage,
} from '../validation';

/** Accepts exactly the text that the app's forms can produce. */
function defineText(
  sanitize: (input: string) => string | null,
  validate: (input: string) => ValidationMessage,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => text === sanitize(text) && validate(text) === undefined),
  );
}

const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const ordinal = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2 ** 31));
const timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => isValid(new Date(text))),
);
const localDate = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((text) => isValid(parseLocalDate(text))),
);
const name = defineText(sanitizeName, validateItemName);

const move = v.object({
  id,
  movingDate: localDate,
  nextBoxNumber: v.optional(v.pipe(ordinal, v.minValue(1)), 1),
  createdAt: timestamp,
  focusFragileFirst: v.boolean(),
  focusHeavyEarly: v.boolean(),
  focusEssentialsLast: v.boolean(),
});

const room = v.object({
  id,
  name: defineText(sanitizeName, (text) => validateRoomName(text, [])),
  sortOrder: ordinal,
  isPreset: v.boolean(),
  createdAt: timestamp,
});

const item = v.object({
  id,
  roomId: id,
  name,
  category: v.picklist(CATEGORIES),
  priority: v.picklist(PRIORITIES),
  quantity: v.pipe(ordinal, v.minValue(1), v.maxValue(MAX_QUANTITY)),
  note: v.nullable(defineText(sanitizeNote, validateNote)),
  packed: v.boolean(),
  packedAt: v.nullable(timestamp),
  boxId: v.optional(v.nullable(id), null),
  sortOrder: ordinal,
  createdAt: timestamp,
});

const milestone = v.object({
  id,
  key: v.picklist(MILESTONE_KEYS),
  title: name,
  sortOrder: ordinal,
  done: v.boolean(),
  doneAt: v.nullable(timestamp),
});

const box = v.object({
  id,
  number: v.pipe(ordinal, v.minValue(1)),
  roomId: v.nullable(id),
  label: v.nullable(defineText((text) => sanitizeName(text) || null, validateBoxLabel)),
  isOpen: v.boolean(),
  openFirst: v.boolean(),
  arrived: v.boolean(),
  createdAt: timestamp,
});

function areUnique(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

function hasUniqueIds({ rooms, items, milestones, boxes }: Plan): boolean {
  return [rooms, items, milestones, boxes].every((rows) => areUnique(rows.map((row) => row.id)));
}

function hasUniqueRoomNames({ rooms }: Plan): boolean {
  return areUnique(rooms.map((row) => getNameKey(row.name)));
}

function hasConsistentItems({ rooms, items }: Plan): boolean {
  const roomIds = new Set(rooms.map((row) => row.id));
  return items.every((row) => roomIds.has(row.roomId) && row.packed === (row.packedAt !== null));
}

function hasConsistentMilestones({ milestones }: Plan): boolean {
  return milestones.every(
    (row, index) =>
      row.key === MILESTONE_KEYS[index] &&
      row.sortOrder === index &&
      row.done === (row.doneAt !== null),
  );
}

function hasConsistentBoxes({ move, rooms, items, boxes }: Plan): boolean {
  const roomIds = new Set(rooms.map((row) => row.id));
  const boxIds = new Set(boxes.map((row) => row.id));
  return (
    boxes.every((row, index) => row.number < (boxes[index + 1]?.number ?? move.nextBoxNumber)) &&
    boxes.every((row) => (row.roomId === null ? !row.isOpen : roomIds.has(row.roomId))) &&
    areUnique(boxes.filter((row) => row.isOpen).map((row) => row.roomId)) &&
    items.every((row) => row.boxId === null || (row.packed && boxIds.has(row.boxId)))
  );
}

/** Version 1 lacks `boxes`, `boxId` and `nextBoxNumber`. Their defaults migrate it. */
const planFields: v.GenericSchema<unknown, Plan> = v.object({
  move,
  rooms: v.pipe(v.array(room), v.maxLength(MAX_ROOM_COUNT)),
  items: v.pipe(v.array(item), v.maxLength(MAX_ITEM_COUNT)),
  milestones: v.pipe(v.array(milestone), v.length(MILESTONE_KEYS.length)),
  boxes: v.optional(v.pipe(v.array(box), v.maxLength(MAX_BOX_COUNT)), []),
});

export const backupSchema = v.object({
  savedAt: timestamp,
  plan: v.pipe(
    planFields,
    v.check(hasUniqueIds),
    v.check(hasUniqueRoomNames),
    v.check(hasConsistentItems),
    v.check(hasConsistentMilestones),
    v.check(hasConsistentBoxes),
  ),
});
