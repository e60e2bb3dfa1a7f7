import { FORGOTTEN_ITEMS_TEMPLATE } from '../src/constants/templates';
import { addCalendarDays, toLocalDate } from '../src/domain/dates';
import { appendRows } from '../src/domain/ordering';
import { createItem, type ItemDraft } from '../src/domain/rows';
import { buildPlan, getTemplateItemDetails } from '../src/domain/seeding';
import { findSimilarTemplate } from '../src/domain/suggestions';
import type { Box, FocusAreas, Plan, Room, RowContext } from '../src/domain/types';

export type SampleOptions = {
  itemCount: number;
  roomCount: number;
  boxCount: number;
  packedPercent: number;
  daysLeft: number;
  seed: number;
};

const ROOM_NAMES =
  `Kitchen, Bedroom, Bathroom, Office, Living Room, Kids' Room, Garage, Dining Room,
  Laundry, Guest bedroom, Hallway, Loft, Shed, Pantry, Nursery, Study, En suite, Playroom, Cellar,
  Conservatory`.split(/,\s+/);
const VARIANTS = ['spare', 'blue', 'small', 'large', 'old', 'new', 'white', 'top shelf', 'gift'];
const NOTES = ['Wrap in paper', 'Goes in the car', 'Keep the screws taped on', 'Keep upright'];
const FOCUS_AREAS: FocusAreas = {
  focusFragileFirst: false,
  focusHeavyEarly: false,
  focusEssentialsLast: true,
};

/** A Park–Miller generator of numbers in (0, 1). */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

function getCyclic<T>(values: T[], index: number): T {
  return values[index % values.length] as T;
}

/** Cycles through `names`, appending the cycle number from the second cycle on. */
function getUniqueName(names: string[], index: number): string {
  const cycle = Math.floor(index / names.length);
  return cycle === 0 ? getCyclic(names, index) : `${getCyclic(names, index)} ${cycle + 1}`;
}

function createDraft(room: Room, indexInRoom: number, getRandom: () => number): ItemDraft {
  const { items } = findSimilarTemplate(room.name) ?? FORGOTTEN_ITEMS_TEMPLATE;
  const details = getTemplateItemDetails(getCyclic(items, indexInRoom), FOCUS_AREAS);
  const cycle = Math.floor(indexInRoom / items.length);
  return {
    ...details,
    roomId: room.id,
    name: cycle === 0 ? details.name : `${details.name}, ${getUniqueName(VARIANTS, cycle - 1)}`,
    quantity: /[^s]s$/.test(details.name) && getRandom() < 0.4 ? 2 * Math.ceil(getRandom() * 6) : 1,
    note: getRandom() < 0.1 ? getCyclic(NOTES, indexInRoom) : null,
  };
}

function createBox(room: Room, number: number, { createId, now }: RowContext): Box {
  const isFirst = number === 1;
  return {
    id: createId(),
    number,
    roomId: room.id,
    label: isFirst ? 'First night' : null,
    isOpen: false,
    openFirst: isFirst,
    arrived: false,
    createdAt: now,
  };
}

export function createSamplePlan(options: SampleOptions): Plan {
  const getRandom = createRandom(options.seed);
  const context = { now: new Date().toISOString(), createId: () => crypto.randomUUID() };
  const movingDate = addCalendarDays(toLocalDate(context.now), options.daysLeft);
  const roomNames = Array.from({ length: options.roomCount }, (_, index) =>
    getUniqueName(ROOM_NAMES, index),
  );
  const plan = buildPlan(
    { movingDate, roomNames, focusAreas: FOCUS_AREAS, isFurnished: false },
    context,
  );
  if (plan.rooms.length === 0) return plan;

  const boxes = Array.from({ length: options.boxCount }, (_, index) =>
    createBox(getCyclic(plan.rooms, index), index + 1, context),
  );
  const items = Array.from({ length: options.itemCount }, (_, index) => {
    const room = getCyclic(plan.rooms, index);
    const indexInRoom = Math.floor(index / plan.rooms.length);
    const roomBoxes = boxes.filter((box) => box.roomId === room.id);
    const packed = getRandom() * 100 < options.packedPercent;
    const boxId = packed && roomBoxes.length > 0 ? getCyclic(roomBoxes, indexInRoom).id : null;
    return createItem({ ...createDraft(room, indexInRoom, getRandom), packed, boxId }, context);
  });
  return {
    ...plan,
    move: { ...plan.move, nextBoxNumber: boxes.length + 1 },
    items: appendRows([], items),
    boxes,
  };
}
