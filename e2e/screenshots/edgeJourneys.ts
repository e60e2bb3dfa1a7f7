import type { Journey } from './Journey';

const LONG_ROOM_NAME = 'Downstairs workshop and stores';
const LONG_ITEM_NAME = 'Hand-painted Christmas ornaments from the Nuremberg market 2';

/** A journey with a single screenshot. */
function defineState(name: string, query: string, ...controls: (string | RegExp)[]): Journey {
  return { name, query, run: (captureScreen) => captureScreen('state', ...controls) };
}

/** Empty, extreme and failed states. */
export const EDGE_JOURNEYS: Journey[] = [
  {
    name: 'empty',
    query: 'items=0&rooms=0',
    async run(captureScreen, app) {
      await captureScreen('dashboard');
      await captureScreen('packing-day', 'Packing Day Mode');
      await captureScreen('no-rooms', 'Back', 'All items');
      await app.pressControls('Add a room');
      await app.submitField('Room name', 'Guest bedroom');
      await captureScreen('room');
      await captureScreen('suggestions', 'Add suggested items');
      await captureScreen('no-items', 'Cancel', 'Back');
      await captureScreen('boxes', 'Dashboard', 'Boxes');
      await captureScreen('dashboard-end', 'Back');
      await app.pressControls('All items', 'Import a list');
      await app.fillField('Your list', 'Attic:\nSkis');
      await captureScreen('removed-room', 'Preview', 'Add 1 item', 'Dashboard', /^Attic,/, 'Undo');
    },
  },
  {
    name: 'long',
    query: 'items=5000&rooms=19&days=400',
    async run(captureScreen, app) {
      await captureScreen('dashboard');
      await app.pressControls('Add room');
      await app.submitField('Room name', LONG_ROOM_NAME);
      await app.submitField(/^Add to/, `${LONG_ITEM_NAME} x999`);
      await captureScreen('room');
      await captureScreen('editor', /^Edit Hand/);
      await captureScreen('box', 'Cancel', 'Start a box');
      await app.pressControls('Start packing', 'Back');
      await app.page.mouse.move(160, 300);
      await app.page.mouse.wheel(0, 5000);
      await app.waitForTransition();
      await captureScreen('twenty-rooms');
      await app.pressControls('All items', 'Search');
      await app.fillField('Search names and notes', 'nuremberg');
      await captureScreen('all-items');
    },
  },
  {
    name: 'packed',
    query: 'items=40&packed=100&days=0',
    async run(captureScreen) {
      await captureScreen('moving-day');
      await captureScreen('packing-day', 'Packing Day Mode');
      await captureScreen('celebration', 'Back', /^Kitchen,/, 'Wine glasses', 'Wine glasses');
    },
  },
  {
    name: 'moved',
    query: 'items=40&packed=90&days=-12',
    async run(captureScreen) {
      await captureScreen('dashboard');
      await captureScreen('packing-day', 'Packing Day Mode');
      await captureScreen('past-date', 'Back', 'Settings');
    },
  },
  defineState('room-limit', 'items=100&rooms=100', 'Add room', 'Add'),
  defineState('fault-write', 'items=40&fault=write', /^Kitchen,/, 'Wine glasses'),
  defineState(
    'fault-write-full',
    'items=40&fault=write-full',
    /^Kitchen,/,
    'Edit Wine glasses',
    'Save',
  ),
  defineState('fault-share', 'items=40&fault=share', 'Settings', 'Export and share checklist'),
  defineState('fault-render', 'items=40&fault=render', 'Settings', /^Moving date/),
  defineState('fault-corrupt', 'fault=corrupt'),
  defineState('fault-newer', 'fault=newer'),
  defineState('fault-open-full', 'fault=open-full'),
];
