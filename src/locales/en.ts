import {
  MAX_BACKUP_MEGABYTES,
  MAX_BOX_COUNT,
  MAX_IMPORT_LINE_COUNT,
  MAX_IMPORT_LINE_LENGTH,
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
    add: (subject: string) => `Add ${subject}`,
    back: 'Back',
    cancel: 'Cancel',
    delete: 'Delete',
    done: 'Done',
    next: 'Next',
    nothingToAdd: 'Nothing to add',
    ok: 'OK',
    save: 'Save',
    tryAgain: 'Try again',
    undo: 'Undo',
    saveFailed: "Couldn't save, try again",
    diskFull: 'Your phone is out of storage. Free up some space first.',
    fileUnreadable: "Couldn't read that file. Save it to this phone and try again.",
    deleteTitle: (subject: string) => `Delete ${subject}?`,
  },
  counts: {
    number: formatNumber,
    items: formatItemCount,
    rooms: (count: number) => formatCount(count, 'room'),
    boxes: (count: number) => formatCount(count, 'box', 'boxes'),
    itemsOrRooms: (itemCount: number, roomCount: number) =>
      itemCount === 0 && roomCount > 0
        ? formatCount(roomCount, 'room')
        : formatItemCount(itemCount),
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
    boxes: `A plan holds up to ${formatNumber(MAX_BOX_COUNT)} boxes. Delete some first.`,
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
  sharing: {
    copied: "Sharing isn't available, so the checklist was copied to your clipboard.",
    copyFailed: "Couldn't share or copy the checklist. Try again.",
    backupFailed: "Couldn't open the share sheet, so no backup was saved. Try again.",
  },
  notices: {
    added: (subject: string) => `${subject} added`,
    deleted: (subject: string) => `${subject} deleted`,
    updated: (subject: string) => `${subject} updated`,
    packed: (subject: string) => `${subject} packed`,
    unpacked: (subject: string) => `${subject} unpacked`,
    moved: (subject: string, roomName: string) => `${subject} moved to ${roomName}`,
    packedInBox: (subject: string, boxNumber: number) => `${subject} packed in Box ${boxNumber}`,
    takenOut: (subject: string, boxNumber: number) => `${subject} taken out of Box ${boxNumber}`,
    boxCleared: (subject: string) => `Box cleared for ${subject}`,
    hiddenByFilters: (name: string) => `${name} is saved, but your filters hide it`,
    savedInRoom: (name: string, roomName: string) => `${name} is saved in ${roomName}`,
  },
  celebration: {
    room: (roomName: string) => `${roomName} is packed`,
    rooms: (count: number) => `${count} rooms are packed`,
    home: 'Your whole home is packed',
  },
  startup: {
    newerSchema: {
      title: 'Update Lastbox',
      message:
        'Your plan was saved by a newer version. Update the app to open it. Nothing has been changed.',
    },
    diskFull: {
      title: 'Your phone is out of storage',
      message: 'Free up some space, then try again. Nothing has been deleted.',
    },
    corrupt: {
      title: "Couldn't open your plan",
      message:
        'The saved data is damaged. Nothing has been deleted. If trying again fails, reset the app and restore a backup.',
    },
    unknown: {
      title: "Couldn't open your plan",
      message: 'Nothing has been deleted. Try again, or restart your phone.',
    },
    renderError: {
      title: 'Something went wrong',
      message: 'Your plan is safe on this phone. Try again to pick up where you left off.',
    },
    resetFailed: "Couldn't reset, try again",
  },
  welcome: {
    cartonLabels: ['Kitchen', 'Books', 'Fragile'],
    skip: 'Skip',
    start: 'Start',
    page: (number: number, count: number) => `Page ${number} of ${count}`,
    rooms: {
      title: 'Pack one room\nat a time',
      message: 'Start with a ready-made list for every room, then make it yours.',
    },
    countdown: {
      title: 'Always know\nwhere you stand',
      message: 'A countdown and four milestones keep you on pace for the day.',
    },
    movingDay: {
      title: 'Leave nothing\nbehind',
      message: 'On the day, one list shows all that is left, most urgent first.',
    },
    privacy: {
      title: 'Your list stays\non your phone',
      message: 'No account and no internet. Share it with helpers when you choose.',
    },
  },
  datePicker: {
    title: 'Moving date',
    confirm: (date: string) => `Use ${date}`,
    failed: "Couldn't open the calendar, try again",
  },
  quiz: {
    step: (number: number, count: number) => `Step ${number} of ${count}`,
    confirm: 'Confirm',
    date: {
      title: 'When are you moving?',
      message: 'A best guess is fine for now.',
      choose: 'Choose a date',
      hint: 'Today or later',
      inWeeks: (count: number) => `In ${count} weeks`,
    },
    rooms: {
      title: 'Which rooms are you packing?',
      message: 'Each one starts with a list you can edit.',
    },
    priorities: {
      title: 'What matters most?',
      message: 'All optional. HIGH means pack first.',
      focusFragileFirst: { title: 'Fragile first', message: 'Breakables start as HIGH.' },
      focusHeavyEarly: { title: 'Heavy early', message: 'Heavy is at least MEDIUM.' },
      focusEssentialsLast: {
        title: 'Essentials last',
        message: 'Daily things start as LOW.',
      },
    },
    summary: {
      title: 'Your plan is ready',
      message: 'You can change any of it as you go.',
      rooms: 'Rooms',
      items: 'To pack',
      estimate: (count: number) =>
        count === 0 ? 'Add your own' : `About ${formatItemCount(count)}`,
      furnished: 'Furnished home',
      furnishedHint: 'Leaves out furniture and large appliances.',
    },
  },
  tabs: {
    Dashboard: 'Dashboard',
    AllItems: 'All items',
    Timeline: 'Timeline',
    Settings: 'Settings',
  },
  progress: {
    percent: (percent: number) => `${percent}%`,
    fraction: (packedCount: number, itemCount: number) => `${packedCount}/${itemCount}`,
    fractionPacked: (packedCount: number, itemCount: number) =>
      `${packedCount}/${itemCount} packed`,
    summary: (packedCount: number, itemCount: number) =>
      `${formatNumber(packedCount)} of ${formatNumber(itemCount)} packed`,
    ringLabel: (subject: string) => `${subject} progress`,
    noValue: '—',
    noItems: 'Add items to start',
    pace: (count: number) => `${formatNumber(count)} a day gets you there`,
    complete: 'Everything is packed',
  },
  dashboard: {
    title: 'Your move',
    overall: 'Overall',
    rooms: 'Rooms',
    readyToGo: 'Ready to go',
    milestonesDone: 'All four milestones are done',
  },
  rooms: {
    add: 'Add room',
    addFirst: 'Add a room',
    addConfirm: 'Add',
    name: 'Room name',
    namePlaceholder: 'Guest bedroom',
    none: 'No rooms yet — add the first one.',
    empty: 'No items yet — add the first one.',
    menu: 'Room menu',
    rename: 'Rename room',
    share: 'Share this room',
    delete: 'Delete room',
    deleteMessage: (itemCount: number) =>
      itemCount === 0
        ? 'This room is empty.'
        : `This also deletes its ${formatItemCount(itemCount)}.`,
    reorder: 'Reorder',
    reorderTitle: 'Reorder rooms',
    moveUp: (roomName: string) => `Move ${roomName} up`,
    moveDown: (roomName: string) => `Move ${roomName} down`,
    position: (roomName: string, position: number, count: number) =>
      `${roomName} is now ${position} of ${count}`,
    quickAdd: (roomName: string) => `Add to ${roomName}…`,
  },
  itemFields: {
    name: 'Item name',
    category: 'Category',
    priority: 'Priority',
    quantity: 'Quantity',
    room: 'Room',
    box: 'Box',
    note: 'Note',
    packed: 'Packed',
  },
  items: {
    add: 'Add item',
    newTitle: 'New item',
    editTitle: 'Edit item',
    edit: (name: string) => `Edit ${name}`,
    delete: 'Delete item',
    deleteMessage: 'You can undo this straight afterwards.',
    quantity: (quantity: number) => `×${quantity}`,
    increase: 'Increase quantity',
    decrease: 'Decrease quantity',
    notePlaceholder: 'Add a note',
    nameWithQuantity: ({ name, quantity }: { name: string; quantity: number }) =>
      quantity > 1 ? `${name}\u00a0×${quantity}` : name,
  },
  discard: {
    title: 'Discard changes?',
    message: "What you entered hasn't been saved.",
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  filters: {
    clear: 'Clear',
    hidePacked: 'Hide packed',
    noMatches: 'No items match these filters',
    matchCount: (matchCount: number, itemCount: number) =>
      `${formatNumber(matchCount)} of ${formatNumber(itemCount)}`,
    search: 'Search',
    searchField: 'Search names and notes',
    clearSearch: 'Clear search',
    menu: 'List menu',
  },
  selection: {
    start: 'Select',
    end: 'Cancel selection',
    selectAll: 'Select all',
    selectNone: 'Select none',
    selectItem: (name: string) => `Select ${name}`,
    count: (count: number) => `${formatNumber(count)} selected`,
    pack: 'Pack',
    unpack: 'Unpack',
    move: 'Move',
    moveTitle: 'Move to',
    more: 'More',
    setCategory: 'Set category',
    setPriority: 'Set priority',
    setBox: 'Set box',
  },
  suggestions: {
    action: 'Add suggested items',
    title: 'Suggested items',
    template: 'List',
    alreadyPresent: 'Already in this room',
  },
  packingDay: {
    title: 'Packing Day Mode',
    remaining: 'left to pack',
    share: "Share what's left",
    completeMessage: 'Enjoy the new place.',
    toDashboard: 'Back to Dashboard',
  },
  timeline: {
    upNext: 'Up next',
    suggested: (date: string) => `Suggested ${date}`,
    done: (date: string) => `Done ${date}`,
    itemsLeft: (count: number, category: string) =>
      `${formatCount(count, `${category.toLowerCase()} item`)} left`,
  },
  boxes: {
    title: 'Boxes',
    name: (number: number) => `Box ${number}`,
    marking: (number: number, roomName: string) => `Box ${number}, ${roomName}`,
    none: 'No box',
    noRoom: 'No room',
    start: 'Start a box',
    startTitle: 'Write this on the box',
    startMessage: 'Each item you tick in this room goes in until you close the box.',
    startConfirm: 'Start packing',
    isOpen: (number: number) => `Box ${number} is open`,
    openMessage: (count: number) =>
      count === 0 ? 'Tick items to put them in' : `${formatItemCount(count)} inside`,
    close: 'Close box',
    invitation: 'Know which box has what',
    empty: 'No boxes yet — open a room and tap “Start a box”.',
    chooseRoom: 'Choose a room',
    arrivedCount: (arrivedCount: number, boxCount: number) =>
      `${arrivedCount} of ${boxCount} arrived`,
    arrived: (number: number) => `Box ${number} arrived`,
    arrival: 'Arrival',
    arrivalHint: 'Tick each box as it comes off the van.',
    allArrived: 'Every box has arrived',
    all: 'All',
    missing: 'Missing',
    shareMissing: 'Share missing boxes',
    label: 'Label',
    labelPlaceholder: 'Optional, such as “Mugs and tea”',
    openFirst: 'Open first',
    openFirstHint: 'For what you need on the first night.',
    stillPacking: 'Still packing',
    stillPackingHint: 'Items ticked in its room go into this box.',
    contents: 'Inside',
    noContents: 'Nothing in this box yet.',
    delete: 'Delete box',
    deleteMessage: "Its items stay packed, and its number won't be used again.",
  },
  settings: {
    pastDate: 'This date is in the past',
    export: 'Export and share checklist',
    theme: 'Theme',
    themes: { LIGHT: 'Light', DARK: 'Dark', SYSTEM: 'Follow system' },
    data: 'Your data',
    setup: 'Setup',
    welcome: 'View welcome guide',
    retake: 'Retake setup quiz',
    retakeTitle: 'This replaces your current plan',
    retakeMessage: 'Your rooms, items and boxes stay as they are until you confirm the last step.',
    retakeConfirm: 'Retake quiz',
    moveAgain: 'Move again',
    moveAgainTitle: (date: string) => `Move again on ${date}?`,
    moveAgainMessage: 'Your rooms, items and notes stay. Ticks, milestones and boxes are cleared.',
    moveAgainConfirm: 'Start new move',
    privacy: 'Everything stays on this phone. No account, no internet, no analytics.',
    version: (version: string) => `Lastbox ${version}`,
  },
  backup: {
    save: 'Save a backup',
    restore: 'Restore a backup',
    restoreTitle: 'Restore this backup?',
    restoreMessage: 'It becomes the plan on this phone.',
    replaceMessage: 'It replaces your current plan.',
    restoreConfirm: 'Restore',
    restored: 'Backup restored',
    failedTitle: "Couldn't restore",
    savedOn: 'Saved',
    contents: 'Contains',
  },
  import: {
    title: 'Import a list',
    field: 'Your list',
    placeholder: 'Kitchen:\n- Kettle\n- Mugs x6',
    hint: 'Paste from a notes app or a spreadsheet, or choose a .txt, .md, .csv or .tsv file.',
    chooseFile: 'Choose a file',
    preview: 'Preview',
    defaultRoom: 'Items with no room',
    fallbackRoomName: 'Unsorted',
    newRoom: 'New room',
    noItems: 'No items were found in this list.',
    skipped: (count: number) => `${formatCount(count, 'line')} skipped`,
    skippedLine: (lineNumber: number, reason: string) => `Line ${lineNumber}: ${reason}`,
  },
  importErrors: {
    tooManyLines: `This list has over ${formatNumber(MAX_IMPORT_LINE_COUNT)} lines, and a plan holds up to ${formatItemCount(MAX_ITEM_COUNT)}. Import a shorter list.`,
    lineTooLong: (lineNumber: number) =>
      `Line ${lineNumber} is over ${formatNumber(MAX_IMPORT_LINE_LENGTH)} characters. Put each item on its own line.`,
    empty: 'This list is empty. Paste a list or choose a file.',
    tooLarge: `This list is over ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller parts.`,
    notUtf8:
      "This file isn't UTF-8 text. Save it as “CSV UTF-8” or UTF-8 text, or paste the list instead.",
    spreadsheet:
      "Excel (.xlsx) and other office files can't be read. Save it as “CSV UTF-8”, or copy the cells and paste them.",
    missingHeader:
      'This looks like a table, but no column is headed “Item” or “Name”. Add a header row and try again.',
    duplicateColumn: (header: string) =>
      `The column “${header}” repeats another column. Rename or remove one.`,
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
