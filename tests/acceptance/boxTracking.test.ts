import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createTestPlan,
  expectNoText,
  expectText,
  getButton,
  getListedItemNames,
  launchApp,
  launchOnTab,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSwitch,
  searchFor,
  typeText,
} from '../support';

function createTwoBoxHome() {
  return createTestPlan(
    {
      Kitchen: [
        { name: 'Kettle', box: 1 },
        { name: 'Mugs', category: 'FRAGILE', quantity: 6, box: 1 },
        'Lunch box 2',
      ],
      Office: [{ name: 'Atlas', category: 'HEAVY', box: 2 }],
    },
    { boxes: [{ room: 'Kitchen' }, { room: 'Office' }] },
  );
}

async function launchOnBoxes() {
  const app = await launchApp(createTwoBoxHome());
  await pressButton(/^Boxes/);
  return app;
}

test('a search result shows its box', async () => {
  await launchOnTab('All items', createTwoBoxHome());
  await searchFor('kettle');
  expect(getButton('Edit Kettle')).toHaveTextContent(/Box 1/);
});

test('"box 2" lists the contents of that box alone', async () => {
  await launchOnTab('All items', createTwoBoxHome());
  await searchFor('box 2');
  expect(getListedItemNames()).toEqual(['Atlas']);
});

test('each box shows its room, item count and derived marks', async () => {
  await launchOnBoxes();
  expect(getButton('Box 1, Kitchen, 2 items, Fragile')).toBeOnTheScreen();
  expect(getButton('Box 2, Office, 1 item, Heavy')).toBeOnTheScreen();
});

test('a box can have a label', async () => {
  await launchOnBoxes();
  await pressButton(/^Box 1,/);
  await typeText('Label', 'Tea things');
  await pressButton('Save');
  expect(getButton(/^Box 1,/)).toHaveTextContent(/Tea things/);
});

test('a box can be marked "Open first"', async () => {
  await launchOnBoxes();
  await pressButton(/^Box 1,/);
  await pressSwitch('Open first');
  await pressButton('Save');
  expect(getButton(/^Box 1,/)).toHaveTextContent(/Open first/);
});

test('a closed box can be opened again', async () => {
  await launchOnBoxes();
  await pressButton(/^Box 1,/);
  await pressSwitch('Still packing');
  await pressButton('Save', 'Back', /^Kitchen,/);
  expectText('Box 1 is open');
});

test('the header counts the boxes that arrived', async () => {
  await launchOnBoxes();
  await pressCheckbox('Box 2 arrived');
  expectText('1 of 2 arrived');
});

test('Missing lists the other boxes with their contents', async () => {
  await launchOnBoxes();
  await pressCheckbox('Box 2 arrived');
  await pressRadio('Missing');
  expectText('Kettle, Mugs ×6');
  expectNoText('Box 2, Office');
});

test('a box ticked under Missing stays for 1.5 seconds', async () => {
  await launchOnBoxes();
  await pressRadio('Missing');
  await pressCheckbox('Box 2 arrived');
  expectText('Box 2, Office');
  await advanceTime(1500);
  expectNoText('Box 2, Office');
});

test('the missing boxes can be shared with their contents', async () => {
  const app = await launchOnBoxes();
  await pressCheckbox('Box 2 arrived');
  await pressRadio('Missing');
  await pressButton('Share missing boxes');
  expect(app.getSharedFile().text.split('\n').slice(2)).toEqual([
    'Missing boxes — 1 of 2 arrived',
    '',
    'Box 1 — Kitchen — 2 items — Fragile',
    '- Kettle ×1',
    '- Mugs ×6',
    '',
  ]);
});

test('the export ends with a Boxes section', async () => {
  const app = await launchOnTab('Settings', createTwoBoxHome());
  await pressButton('Export and share checklist');
  expect(app.getSharedFile().text.split('\n').slice(-8)).toEqual([
    '[ ] Final checks — suggested 2027-02-08',
    '',
    'Boxes',
    'Total: 2 boxes — 1 fragile — 1 heavy — 0 open first — 0 arrived',
    'Not in a box: 1 item — 0 fragile — 0 heavy',
    'Box 1 — Kitchen — 2 items — Fragile',
    'Box 2 — Office — 1 item — Heavy',
    '',
  ]);
});

test('importing an export with boxes finds only its items', async () => {
  const app = await launchOnTab('Settings', createTwoBoxHome());
  await pressButton('Export and share checklist', 'Import a list');
  await typeText('Your list', app.getSharedFile().text);
  await pressButton('Preview');
  expect(screen.getAllByRole('checkbox')).toHaveLength(4);
});
