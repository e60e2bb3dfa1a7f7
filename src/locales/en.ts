import {
  MAX_BACKUP_MEGABYTES,
  MAX_IMPORT_MEGABYTES,
  MAX_ITEM_COUNT,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MAX_ROOM_COUNT,
} from '../constants/limits';

const numberFormat = new Intl.NumberFormat('en');

function formatNumber(value: number): string {
  return numberFormat.format(value);
}

function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

const formatItemCount = (count: number): string => formatCount(count, 'item');

/** All text that the interface shows. */
export const strings = {
  appName: 'Lastbox',
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    dismiss: 'Dismiss',
    done: 'Done',
    next: 'Next',
    ok: 'OK',
    save: 'Save',
    tryAgain: 'Try again',
    undo: 'Undo',
    saveFailed: "Couldn't save, try again",
    diskFull: 'Your phone is out of storage. Free up some space first.',
    fileUnreadable: "Couldn't read that file. Save it to this phone and try again.",
    deleted: (subject: string) => `${subject} deleted`,
    deleteTitle: (subject: string) => `Delete ${subject}?`,
  },
  counts: {
    number: formatNumber,
    items: formatItemCount,
    rooms: (count: number) => formatCount(count, 'room'),
    boxes: (count: number) => formatCount(count, 'box', 'boxes'),
  },
  categories: { FRAGILE: 'Fragile', HEAVY: 'Heavy', GENERAL: 'General' },
  priorities: { HIGH: 'HIGH', MEDIUM: 'MEDIUM', LOW: 'LOW' },
  milestones: {
    SORTING: 'Sorting',
    FRAGILE: 'Fragile packing',
    HEAVY: 'Heavy items',
    FINAL: 'Final checks',
  },
  countdown: {
    daysLeft: (count: number) => `${formatCount(count, 'day')} left`,
    daysAgo: (count: number) => `Moved ${formatCount(count, 'day')} ago`,
    movingDay: 'Moving day!',
  },
  validation: {
    itemNameRequired: 'Enter a name',
    roomNameRequired: 'Enter a room name',
    duplicateRoom: 'You already have a room with this name',
    tooLong: (maxLength: number) => `Use ${maxLength} characters or fewer`,
    quantity: `Quantity must be a whole number from 1 to ${MAX_QUANTITY}`,
    resetWord: 'Type the word RESET to continue',
    pastDate: 'Choose today or a later date',
  },
  limits: {
    items: `A plan holds up to ${formatItemCount(MAX_ITEM_COUNT)}. Delete some, or add fewer.`,
    rooms: `A plan holds up to ${MAX_ROOM_COUNT} rooms. Delete some, or add fewer.`,
  },
  wipe: {
    word: 'RESET',
    action: 'Wipe and reset',
    title: 'Wipe everything?',
    message:
      "This deletes your move, rooms, items, boxes and milestones from this phone. It can't be undone.",
    fieldLabel: 'Type RESET to confirm',
    confirm: 'Wipe everything',
    cleanupFailed: "Your plan is deleted, but some leftover data couldn't be erased.",
  },
  importErrors: {
    empty: 'Paste a list or choose a file first.',
    tooLarge: `This list is over ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller parts.`,
    notUtf8:
      "This file isn't UTF-8 text. Save it as “CSV UTF-8” or UTF-8 text, or paste the list instead.",
    spreadsheet:
      "Excel (.xlsx) and other office files can't be read. Save it as “CSV UTF-8”, or copy the cells and paste them.",
    missingHeader:
      'This looks like a table, but no column is headed “Item” or “Name”. Add a header row and try again.',
    duplicateColumn: (header: string) =>
      `Two columns are headed “${header}”. Rename or remove one.`,
    unmatchedQuote: (lineNumber: number) =>
      `Line ${lineNumber} has an unmatched quotation mark ("). Close or remove it and try again.`,
  },
  importWarnings: {
    nameShortened: 'Name shortened. The full text is in the note.',
    noteShortened: `Note shortened to ${MAX_NOTE_LENGTH} characters.`,
    nameAndNoteShortened: `Name shortened. The note keeps the first ${MAX_NOTE_LENGTH} characters.`,
    roomShortened: 'Room name shortened.',
    extraCells: 'This row has more cells than the header.',
    quantity: (value: string) =>
      `Quantity “${value}” isn't from 1 to ${MAX_QUANTITY}. Tick to add it as 1.`,
    category: (value: string) => `Category “${value}” isn't Fragile, Heavy or General.`,
    priority: (value: string) => `Priority “${value}” isn't HIGH, MEDIUM or LOW.`,
    packed: (value: string) => `Packed “${value}” isn't yes or no.`,
  },
  importSkipReasons: {
    noName: 'No item name',
    emptyHeading: 'A heading with no items',
    aboveHeader: 'Above the table header',
    tableHeader: 'Column headings',
    total: 'A total, not an item',
    exportHeader: 'Checklist header',
    exportTimeline: 'Part of the timeline',
    exportBoxes: 'Part of the box list',
  },
  backupErrors: {
    foreign: "This file isn't a Lastbox backup. Choose a file made with “Save a backup”.",
    damaged: 'This backup is incomplete or damaged. Try another copy of it.',
    unreadable: "This file is damaged or isn't a Lastbox backup. Try another copy.",
    newer: 'This backup is from a newer version of Lastbox. Update the app, then try again.',
    tooLarge: `This file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be a Lastbox backup.`,
  },
};
