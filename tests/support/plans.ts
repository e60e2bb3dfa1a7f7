import { appendRows } from '../../src/domain/ordering';
import { createItem } from '../../src/domain/rows';
import { buildPlan } from '../../src/domain/seeding';

/** 18:00 on Sunday 2027-01-10 in the test time zone, when the UTC date is a day later. */
export const NOW = '2027-01-11T02:00:00.000Z';
export const TODAY = '2027-01-10';
export const NO_FOCUS = {
  focusFragileFirst: false,
  focusHeavyEarly: false,
  focusEssentialsLast: false,
};

const ITEM_DEFAULTS = { category: 'GENERAL', priority: 'MEDIUM', quantity: 1, note: null };
const BOX_DEFAULTS = {
  label: null,
  isOpen: false,
  openFirst: false,
  arrived: false,
  createdAt: NOW,
};

let idCount = 0;
export const createId = () => `id-${(idCount += 1)}`;
export const rowContext = { now: NOW, createId };

/**
 * Builds a plan that moves in 30 days. An item is a name or a set of fields, where `box` is a box
 * number. A box is a set of fields, where `room` is a room name. Boxes are numbered from 1.
 */
export function createTestPlan(itemsByRoomName, { boxes = [], ...moveFields } = {}) {
  const roomNames = Object.keys(itemsByRoomName);
  const plan = buildPlan(
    { movingDate: '2027-02-09', roomNames, focusAreas: NO_FOCUS, isFurnished: false },
    rowContext,
  );
  const boxRows = boxes.map(({ room, ...fields }, index) => ({
    ...BOX_DEFAULTS,
    id: createId(),
    number: index + 1,
    roomId: plan.rooms[roomNames.indexOf(room)].id,
    ...fields,
  }));
  const items = plan.rooms.flatMap((room) =>
    itemsByRoomName[room.name].map((item) => {
      const { box, ...fields } = typeof item === 'string' ? { name: item } : item;
      return createItem(
        { ...ITEM_DEFAULTS, roomId: room.id, boxId: boxRows[box - 1]?.id, ...fields },
        rowContext,
      );
    }),
  );
  const move = { ...plan.move, nextBoxNumber: boxes.length + 1, ...moveFields };
  return { ...plan, move, items: appendRows([], items), boxes: boxRows };
}

/** Two rooms and six items, of which one is packed. */
export function createSmallHome(options = {}) {
  return createTestPlan(
    {
      Kitchen: [
        { name: 'Wine glasses', category: 'FRAGILE', priority: 'HIGH', quantity: 6 },
        { name: 'Kettle', priority: 'LOW', note: 'Descale first' },
        { name: 'Plates', category: 'FRAGILE', packed: true },
        { name: 'Microwave', category: 'HEAVY', priority: 'HIGH' },
      ],
      Office: [
        { name: 'Monitor', category: 'FRAGILE', priority: 'HIGH' },
        { name: 'Desk', category: 'HEAVY' },
      ],
    },
    options,
  );
}

export function createNames(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

export function createEmptyRooms(count) {
  return Object.fromEntries(createNames('Room', count).map((name) => [name, []]));
}

export const getNames = (rows) => rows.map((row) => row.name);
export const findByName = (rows, name) => rows.find((row) => row.name === name);
