import { getNameKey } from '../domain/text';
import type { Box, Item, Milestone, Move, Room, Settings } from '../domain/types';

export type Table<Row> = {
  name: string;
  /** One column per field of `Row`. SQLite stores a boolean as 0 or 1. */
  columns: Record<keyof Row, 'text' | 'integer' | 'boolean'>;
  /** Columns that exist only for a constraint. They are written and never read. */
  derivedColumns?: Record<string, (row: Row) => string>;
  /** The fields, other than `id`, on which a UNIQUE constraint depends. */
  uniqueFields: (keyof Row)[];
  orderBy: string;
};

export const SETTINGS_TABLE: Table<Settings> = {
  name: 'settings',
  columns: { theme: 'text', onboardingSeen: 'boolean', setupComplete: 'boolean' },
  uniqueFields: [],
  orderBy: 'id',
};

export const MOVES_TABLE: Table<Move> = {
  name: 'moves',
  columns: {
    id: 'text',
    movingDate: 'text',
    nextBoxNumber: 'integer',
    createdAt: 'text',
    focusFragileFirst: 'boolean',
    focusHeavyEarly: 'boolean',
    focusEssentialsLast: 'boolean',
  },
  uniqueFields: [],
  orderBy: 'id',
};

export const ROOMS_TABLE: Table<Room> = {
  name: 'rooms',
  columns: {
    id: 'text',
    name: 'text',
    sortOrder: 'integer',
    isPreset: 'boolean',
    createdAt: 'text',
  },
  derivedColumns: { nameKey: (room) => getNameKey(room.name) },
  uniqueFields: ['name', 'sortOrder'],
  orderBy: 'sortOrder',
};

export const ITEMS_TABLE: Table<Item> = {
  name: 'items',
  columns: {
    id: 'text',
    roomId: 'text',
    name: 'text',
    category: 'text',
    priority: 'text',
    quantity: 'integer',
    note: 'text',
    packed: 'boolean',
    packedAt: 'text',
    boxId: 'text',
    sortOrder: 'integer',
    createdAt: 'text',
  },
  uniqueFields: ['sortOrder'],
  orderBy: 'sortOrder',
};

export const MILESTONES_TABLE: Table<Milestone> = {
  name: 'milestones',
  columns: {
    id: 'text',
    key: 'text',
    title: 'text',
    sortOrder: 'integer',
    done: 'boolean',
    doneAt: 'text',
  },
  uniqueFields: ['key', 'sortOrder'],
  orderBy: 'sortOrder',
};

export const BOXES_TABLE: Table<Box> = {
  name: 'boxes',
  columns: {
    id: 'text',
    number: 'integer',
    roomId: 'text',
    label: 'text',
    isOpen: 'boolean',
    openFirst: 'boolean',
    arrived: 'boolean',
    createdAt: 'text',
  },
  uniqueFields: ['number', 'roomId', 'isOpen'],
  orderBy: 'number',
};
