import type { Journey } from './Journey';

const SAMPLE_LIST = `Torch
Kitchen:
- Kettle
- [x] Espresso cups x6
- Screws (1200)
---
## Hallway
- The long mirror with the chipped gold frame that hangs by the front door
- Umbrellas (3)`;

/** Every screen, sheet and dialog, with its validation errors. */
export const MAIN_JOURNEYS: Journey[] = [
  {
    name: 'setup',
    query: '',
    async run(captureScreen, app) {
      await captureScreen('welcome-rooms');
      await captureScreen('welcome-countdown', 'Next');
      await captureScreen('welcome-moving-day', 'Next');
      await captureScreen('welcome-privacy', 'Next');
      await captureScreen('date-empty', 'Start');
      await captureScreen('date-sheet', 'Choose a date');
      await captureScreen('date-chosen', 'Cancel', 'In 4 weeks');
      await captureScreen('rooms', 'Next', 'Kitchen', 'Bedroom', 'Bathroom', 'Office');
      await app.submitField('Add room', 'kitchen');
      await captureScreen('rooms-duplicate');
      await app.submitField('Add room', 'Shed');
      await captureScreen('priorities', 'Next', 'Fragile first');
      await captureScreen('summary', 'Next');
      await captureScreen('new-dashboard', 'Confirm');
    },
  },
  {
    name: 'tabs',
    query: 'items=40',
    async run(captureScreen, app) {
      await captureScreen('dashboard');
      await captureScreen('reorder', 'Reorder');
      await captureScreen('add-room-error', 'Done', 'Add room', 'Add');
      await captureScreen('packing-day', 'Cancel', 'Packing Day Mode');
      await app.page.getByRole('checkbox').nth(1).click();
      await captureScreen('packing-day-undo');
      await captureScreen('all-items', 'Back', 'All items');
      await captureScreen('filtered', 'Kitchen', 'Fragile', 'Hide packed');
      await app.pressControls('Clear', 'Search');
      await app.fillField('Search names and notes', 'spare');
      await captureScreen('search');
      await app.fillField('Search names and notes', 'trombone');
      await captureScreen('no-matches');
      await captureScreen('list-menu', 'Cancel', 'List menu');
      await captureScreen('timeline', 'Cancel', 'Timeline', /^Sorting/);
    },
  },
  {
    name: 'room',
    query: 'items=40',
    async run(captureScreen, app) {
      await captureScreen('detail', /^Kitchen,/);
      await captureScreen('editor', 'Edit Wine glasses');
      await captureScreen('delete-item', 'Delete item');
      await app.pressControls('Cancel');
      await app.fillField('Note', 'Wrap each stem in paper. '.repeat(9));
      await captureScreen('editor-note-error', 'Save');
      await app.fillField('Item name', '');
      await app.fillField('Quantity', '0');
      await captureScreen('editor-errors', 'Save');
      await captureScreen('discard', 'Cancel');
      await captureScreen('new-item', 'Discard', 'Add item');
      await app.pressControls('Cancel');
      await app.submitField(/^Add to/, 'Jam jars x1200');
      await captureScreen('quick-add-error');
      await app.submitField(/^Add to/, 'Jam jars x12');
      await captureScreen('quick-add');
      await captureScreen('menu', 'Room menu');
      await captureScreen('suggestions-present', 'Add suggested items');
      await app.pressControls('Cancel', 'Room menu', 'Rename room');
      await app.submitField('Room name', 'The kitchen and the walk-in pantry');
      await captureScreen('rename-error');
      await captureScreen('selection', 'Cancel', 'Discard', 'Room menu', 'Select', 'Select all');
      await captureScreen('selection-more', 'More');
      await captureScreen('selection-move', 'Cancel', 'Move');
      await captureScreen('finished', 'Cancel', 'Pack');
      await captureScreen('delete-room', 'Room menu', 'Delete room');
      await captureScreen('deleted', 'Delete');
    },
  },
  {
    name: 'settings',
    query: 'items=40',
    async run(captureScreen, app) {
      await captureScreen('top', 'Settings');
      await captureScreen('import', 'Import a list');
      await app.chooseFile('Choose a file', 'PK\x03\x04');
      await captureScreen('import-error');
      await app.fillField('Your list', '# Moving list\n---');
      await captureScreen('import-no-items', 'Preview');
      await app.pressControls('Back');
      await app.fillField('Your list', SAMPLE_LIST);
      await captureScreen('import-preview', 'Preview');
      await app.pressControls('Back', 'Cancel', 'Discard');
      const backup = await app.downloadFile('Save a backup');
      await app.chooseFile('Restore a backup', backup.slice(0, 500));
      await captureScreen('restore-error');
      await app.pressControls('OK');
      await app.chooseFile('Restore a backup', backup);
      await captureScreen('restore');
      await captureScreen('move-again', 'Cancel', 'Move again', /^Use /);
      await captureScreen('retake', 'Cancel', 'Retake setup quiz');
      await captureScreen('retake-quiz', 'Retake quiz');
      await captureScreen('wipe-error', 'Cancel', 'Wipe and reset', 'Wipe everything');
      await app.pressControls('Cancel');
      await app.page.mouse.wheel(0, 2000);
      await captureScreen('bottom');
    },
  },
  {
    name: 'boxes',
    query: 'items=40&boxes=6&packed=60',
    async run(captureScreen, app) {
      await captureScreen('dashboard');
      await captureScreen('start', /^Kitchen,/, 'Start a box');
      await app.pressControls('Start packing', 'Hide packed');
      await app.page.getByRole('checkbox').nth(6).click();
      await captureScreen('open', 'Hide packed');
      await captureScreen('list', 'Back', /^Boxes/, 'Box 2 arrived', 'Box 3 arrived');
      await captureScreen('sheet', /^Box 1,/);
      await captureScreen('delete', 'Delete box');
      await app.pressControls('Cancel');
      await app.fillField('Label', 'Everything for the first night in the house');
      await captureScreen('label-error', 'Save');
      await captureScreen('missing', 'Cancel', 'Discard', 'Missing');
      await app.pressControls('All', ...[1, 4, 5, 6, 7].map((number) => `Box ${number} arrived`));
      await captureScreen('all-arrived', 'Missing');
    },
  },
];
