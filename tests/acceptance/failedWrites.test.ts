import { screen } from '@testing-library/react-native';

import {
  createNames,
  createSmallHome,
  expectText,
  getCheckbox,
  launchInKitchen,
  launchOnTab,
  pickDate,
  pressButton,
  pressCheckbox,
  pressRadio,
  TODAY,
  typeText,
} from '../support';

const FAILURE_MESSAGE = "Couldn't save, try again";

async function launchWithFailingWrites(tabName) {
  const plan = createSmallHome({ boxes: [{ room: 'Office' }] });
  const app = await launchOnTab(tabName, plan);
  app.database.failStatements();
  return { app, plan };
}

/** The visible text and the labels of the checked controls, sorted because lists recycle rows. */
function getScreenState() {
  const texts = screen
    .getAllByText(/./)
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
  const checkedControls = screen.queryAllByRole(/checkbox|radio/, { checked: true });
  return [...texts, ...checkedControls.map(({ props }) => props.accessibilityLabel)].sort();
}

async function submitForm(buttonNames, label, text, submitName) {
  await pressButton(...buttonNames);
  await typeText(label, text);
  await pressButton(submitName);
}

// Each row: the write, its tab, the steps to it, and the buttons that lead back to the tab.
test.each([
  ['item tick', 'All items', () => pressCheckbox('Kettle'), []],
  ['milestone tick', 'Timeline', () => pressCheckbox(/^Sorting/), []],
  ['theme change', 'Settings', () => pressRadio('Dark'), []],
  ['date change', 'Settings', () => pickDate(/^Moving date/, '2027-03-01'), []],
  [
    'new item',
    'All items',
    () => submitForm(['Add item'], 'Item name', 'Whisk', 'Save'),
    ['Cancel', 'Discard'],
  ],
  [
    'item edit',
    'All items',
    () => submitForm(['Edit Desk'], 'Item name', 'Bureau', 'Save'),
    ['Cancel', 'Discard'],
  ],
  [
    'item deletion',
    'All items',
    () => pressButton('Edit Desk', 'Delete item', 'Delete'),
    ['Cancel', 'Cancel'],
  ],
  [
    'bulk move',
    'All items',
    () => pressButton('List menu', 'Select', 'Select all', 'Move', 'Office'),
    ['Cancel selection'],
  ],
  [
    'new room',
    'Dashboard',
    () => submitForm(['Add room'], 'Room name', 'Attic', 'Add'),
    ['Cancel', 'Discard'],
  ],
  [
    'room rename',
    'Dashboard',
    () => submitForm([/^Office,/, 'Room menu', 'Rename room'], 'Room name', 'Study', 'Save'),
    ['Cancel', 'Discard', 'Back'],
  ],
  [
    'room deletion',
    'Dashboard',
    () => pressButton(/^Office,/, 'Room menu', 'Delete room', 'Delete'),
    ['Cancel', 'Back'],
  ],
  ['room reorder', 'Dashboard', () => pressButton('Reorder', 'Move Office up'), ['Done']],
  [
    'suggestion insert',
    'Dashboard',
    () => pressButton(/^Office,/, 'Room menu', 'Add suggested items', /^Add \d/),
    ['Cancel', 'Back'],
  ],
  ['new box', 'Dashboard', () => pressButton(/^Office,/, 'Start a box'), ['Back']],
  [
    'box arrival',
    'Dashboard',
    () => pressButton(/^Boxes/).then(() => pressCheckbox('Box 1 arrived')),
    ['Back'],
  ],
  [
    'move restart',
    'Settings',
    () => pickDate('Move again', TODAY).then(() => pressButton('Start new move')),
    ['Cancel'],
  ],
  [
    'wipe',
    'Settings',
    () => submitForm(['Wipe and reset'], 'Type RESET to confirm', 'RESET', 'Wipe everything'),
    ['Cancel'],
  ],
])(
  'a failed %s is reported and changes nothing',
  async (_write, tabName, performWrite, exitButtonNames) => {
    const { app, plan } = await launchWithFailingWrites(tabName);
    const initialState = getScreenState();
    await performWrite();

    expectText(FAILURE_MESSAGE);
    await pressButton('OK', ...exitButtonNames);
    expect(getScreenState()).toEqual(initialState);
    expect(await app.readPlan()).toEqual(plan);
  },
);

test('a tick shows before its write completes', async () => {
  const app = await launchInKitchen();
  app.database.setInterceptor(() => new Promise(() => undefined));
  await pressCheckbox('Kettle');
  expect(getCheckbox('Kettle')).toBeChecked();
});

test('a write succeeds after a failed one', async () => {
  const { app } = await launchWithFailingWrites('All items');
  await pressCheckbox('Kettle');
  app.database.clearInterceptor();
  await pressCheckbox('Kettle');
  expect((await app.readItem('Kettle')).packed).toBe(true);
});

test('a failed Undo can be tried again', async () => {
  const app = await launchInKitchen();
  await pressButton('Edit Kettle', 'Delete item', 'Delete');
  app.database.failStatements();
  await pressButton('Undo');
  app.database.clearInterceptor();
  await pressButton('Undo');
  expect(await app.readItem('Kettle')).toBeDefined();
});

test('a full disk is named as the cause and changes nothing', async () => {
  const plan = createSmallHome();
  const app = await launchOnTab('Settings', plan);
  app.database.query('PRAGMA max_page_count = 1');
  await submitForm(['Import a list'], 'Your list', createNames('Item', 500).join('\n'), 'Preview');
  await pressButton('Add 500 items');
  expectText(/out of storage/);
  expect(await app.readPlan()).toEqual(plan);
});
