export const MAX_ROOM_NAME_LENGTH = 30;
export const MAX_ITEM_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
export const MAX_BOX_LABEL_LENGTH = 30;
export const MAX_QUANTITY = 999;

export const MAX_ROOM_COUNT = 100;
export const MAX_ITEM_COUNT = 10_000;
export const MAX_BOX_COUNT = 2_000;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_LINE_COUNT = 50_000;
export const MAX_IMPORT_LINE_LENGTH = 5_000;
/** Exceeds the backup of a plan with every count and text length at its limit. */
export const MAX_BACKUP_MEGABYTES = 20;
