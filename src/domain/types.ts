export const CATEGORIES = ['FRAGILE', 'HEAVY', 'GENERAL'] as const;
export const PRIORITIES = ['HIGH', 'MEDIUM', 'LOW'] as const;
export const MILESTONE_KEYS = ['SORTING', 'FRAGILE', 'HEAVY', 'FINAL'] as const;
export const THEME_SETTINGS = ['LIGHT', 'DARK', 'SYSTEM'] as const;

export type Category = (typeof CATEGORIES)[number];
export type Priority = (typeof PRIORITIES)[number];
export type MilestoneKey = (typeof MILESTONE_KEYS)[number];
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

/** A calendar date without a time zone, as `yyyy-MM-dd`. */
export type LocalDate = string;
/** An instant, as an ISO 8601 string in UTC. */
export type Timestamp = string;

export type FocusAreas = {
  focusFragileFirst: boolean;
  focusHeavyEarly: boolean;
  focusEssentialsLast: boolean;
};

export type Move = FocusAreas & {
  id: string;
  movingDate: LocalDate;
  /** Only increases, so the number of a deleted box is not reused. */
  nextBoxNumber: number;
  createdAt: Timestamp;
};

export type Room = {
  id: string;
  name: string;
  sortOrder: number;
  isPreset: boolean;
  createdAt: Timestamp;
};

/** The fields that describe an item, independent of its room and packing state. */
export type ItemDetails = {
  name: string;
  category: Category;
  priority: Priority;
  quantity: number;
  note: string | null;
};

export type Item = ItemDetails & {
  id: string;
  roomId: string;
  packed: boolean;
  packedAt: Timestamp | null;
  /** Null unless the item is packed. */
  boxId: string | null;
  /** Creation order. `createdAt` is equal for items that were added together. */
  sortOrder: number;
  createdAt: Timestamp;
};

export type Milestone = {
  id: string;
  key: MilestoneKey;
  title: string;
  sortOrder: number;
  done: boolean;
  doneAt: Timestamp | null;
};

export type Box = {
  id: string;
  number: number;
  /** Null when the room was deleted while the box held items of other rooms. */
  roomId: string | null;
  label: string | null;
  /** An open box receives each item that is packed in its room. A room has at most one. */
  isOpen: boolean;
  openFirst: boolean;
  arrived: boolean;
  createdAt: Timestamp;
};

/** Immutable. Each array is in display order, and an edit keeps the identity of unchanged rows. */
export type Plan = {
  move: Move;
  rooms: Room[];
  items: Item[];
  milestones: Milestone[];
  boxes: Box[];
};

export type Settings = {
  theme: ThemeSetting;
  onboardingSeen: boolean;
  setupComplete: boolean;
};

/** Everything that the database holds. `plan` is null until setup is complete. */
export type AppData = {
  settings: Settings;
  plan: Plan | null;
};

/** The impure inputs of a new row, supplied by the caller. */
export type RowContext = {
  now: Timestamp;
  createId: () => string;
};
