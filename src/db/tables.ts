import { getNameKey } from '../domain/text';
import type { Box, Item, Milestone, Move, Room } from '../domain/types';

export type Table<Row> = {
  name: string;
  /** One column per field of `Row`. SQLite stores a boolean as 0 or 1. */
  columns: Record<keyof Row, 'text' | 'integer' | 'boolean'>;
  /** Columns that exist only for a constraint. They are written and never read. */
  derivedColumns?: Record<string, (row: Row) => string>;
  orderBy: keyof Row & string;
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
  orderBy: 'createdAt',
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
  orderBy: 'number',
};
