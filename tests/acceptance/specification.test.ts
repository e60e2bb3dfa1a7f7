import { screen } from '@testing-library/react-native';

import {
  createNames,
  createSmallHome,
  createTestDatabase,
  createTestPlan,
  expectText,
  getButton,
  getCheckbox,
  getListedItemNames,
  launchApp,
  launchInKitchen,
  launchOnTab,
  mountApp,
  pickDate,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
  TODAY,
  typeText,
} from '../support';

// Check 11 (offline) applies to every test: `networkGuard.ts` fails any that makes a network call.

test('1. a fresh install reaches a seeded Dashboard through the quiz', async () => {
  await mountApp(await createTestDatabase());
  await pressButton('Skip');
  await pickDate('Choose a date', '2027-02-09');
  await pressButton('Next');
  await pressCheckbox('Kitchen', 'Bathroom');
  await pressButton('Next', 'Next', 'Confirm');

  expectText('30 days left');
  expect(getButton('Kitchen, 0 of 10 packed')).toBeOnTheScreen();
  expect(getButton('Bathroom, 0 of 10 packed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overall progress')).toHaveAccessibilityValue({ now: 0 });
});

test('2. packing updates the room ring and the overall card', async () => {
  await launchInKitchen(
    createTestPlan({ Kitchen: createNames('Pan', 10), Office: createNames('File', 10) }),
  );
  await pressCheckbox('Pan 1', 'Pan 2', 'Pan 3');
  expect(screen.getByLabelText('Kitchen progress')).toHaveTextContent('30%');
  expectText('3/10 packed');

  await pressButton('Back');
  expectText('3/10');
  expectText('15%');
  expectText('3 of 20 packed');
});

test('3. filters combine, and Clear restores all items', async () => {
  await launchInKitchen();
  await pressCheckbox('Fragile', 'HIGH');
  expect(getListedItemNames()).toEqual(['Wine glasses']);

  await pressButton('Clear');
  expect(getListedItemNames()).toEqual(['Wine glasses', 'Kettle', 'Plates', 'Microwave']);
});

test('4. Packing Day Mode lists unpacked items by priority, room and name', async () => {
  await launchApp();
  await pressButton('Packing Day Mode');
  expect(getListedItemNames()).toEqual(['Microwave', 'Wine glasses', 'Monitor', 'Desk', 'Kettle']);
});

test('5. a date change updates the countdown and keeps the items', async () => {
  await launchOnTab('Settings');
  await pickDate(/^Moving date/, '2027-01-20');
  await pressTab('Dashboard');
  expectText('10 days left');
  expectText('1 of 6 packed');
});

test('6. the chip reads "Moving day!" on the moving date', async () => {
  await launchApp(createSmallHome({ movingDate: TODAY }));
  expectText('Moving day!');
});

test('7. a milestone tick shows its date and survives a restart', async () => {
  const app = await launchOnTab('Timeline');
  await pressCheckbox(/^Sorting/);
  expect(screen.getByText('Done Sun, Jan 10')).toHaveStyle({ color: '#19703F' });

  await app.restartApp();
  await pressTab('Timeline');
  expect(getCheckbox(/^Sorting/)).toBeChecked();
});

test('8. export opens the share sheet with the checklist as a .txt file', async () => {
  const app = await launchOnTab('Settings');
  await pressButton('Export and share checklist');

  expect(app.sharing.shareAsync).toHaveBeenCalledWith(
    'file:///cache/moving-checklist-2027-02-09.txt',
    { mimeType: 'text/plain', UTI: 'public.plain-text' },
  );
  expect(app.getSharedFile().text.split('\n')).toEqual(
    expect.arrayContaining([
      'Moving checklist — moving date 2027-02-09 — 30 days left — 16% packed',
      'Kitchen (1/4)',
      '[x] Plates ×1 (Fragile, MEDIUM)',
      'Office (0/2)',
      '[ ] Desk ×1 (Heavy, MEDIUM)',
      'Timeline',
    ]),
  );
});

test.each([
  ['Item name', '', 'Enter a name'],
  ['Quantity', '0', 'Quantity must be a whole number from 1 to 999'],
])('9. %s "%s" blocks the save with an inline error', async (label, text, message) => {
  const plan = createSmallHome();
  const app = await launchInKitchen(plan);
  await pressButton('Edit Kettle');
  await typeText(label, text);
  await pressButton('Save');

  expectText(message);
  expect(await app.readPlan()).toEqual(plan);
});

test('10. wipe deletes all data, keeps the theme and shows the welcome swiper', async () => {
  const app = await launchOnTab('Settings', createSmallHome({ boxes: [{ room: 'Kitchen' }] }), {
    theme: 'DARK',
  });
  await pressButton('Wipe and reset');
  await typeText('Type RESET to confirm', 'RESET');
  await pressButton('Wipe everything');

  expect(screen.getByText('Pack one room at a time')).toHaveStyle({ color: '#F4F8FA' });
  for (const table of ['moves', 'rooms', 'items', 'milestones', 'boxes']) {
    expect(app.database.query(`SELECT * FROM ${table}`)).toEqual([]);
  }
});

test('11. the network is unavailable to every other check', () => {
  expect([fetch, XMLHttpRequest, WebSocket].map(({ name }) => name)).toEqual(
    Array(3).fill('rejectNetworkCall'),
  );
});

test('12. the dark theme applies to every screen at once and survives a restart', async () => {
  const app = await launchOnTab('Settings', createSmallHome(), { theme: 'LIGHT' });
  await pressRadio('Dark');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F4F8FA' });
  expect(screen.getByText('Your move', { includeHiddenElements: true })).toHaveStyle({
    color: '#F4F8FA',
  });

  await app.restartApp();
  expect(screen.getByText('Your move')).toHaveStyle({ color: '#F4F8FA' });
});
