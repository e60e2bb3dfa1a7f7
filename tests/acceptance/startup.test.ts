import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

import {
  createSeededDatabase,
  createSmallHome,
  createTestDatabase,
  doubleTapButton,
  expectHeading,
  expectNoText,
  expectText,
  getButton,
  launchApp,
  mountApp,
  pressButton,
  pressTab,
  readFixture,
  typeText,
} from '../support';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  loadAsync: jest.fn(async () => undefined),
}));

const CORRUPT_BYTES = Buffer.alloc(8192, 'not a database');

const readBytes = (database) => Buffer.from(database.exportBytes());

test('the splash screen stays until the stored theme is loaded', async () => {
  const database = await createSeededDatabase(createSmallHome());
  database.setInterceptor(() => new Promise(() => undefined));
  await mountApp(database);
  expect(hideSplashScreen).not.toHaveBeenCalled();
});

test('a dark start hides the splash screen without a light background', async () => {
  await launchApp(createSmallHome(), { theme: 'DARK' });
  expect(setBackgroundColorAsync.mock.calls).toEqual([['#0B151C']]);
  expect(hideSplashScreen).toHaveBeenCalled();
});

test('a corrupt database is reported', async () => {
  await mountApp(await createTestDatabase(CORRUPT_BYTES));
  expectText(/saved data is damaged/);
});

test('a corrupt database is left untouched', async () => {
  const database = await createTestDatabase(CORRUPT_BYTES);
  const statements = [];
  database.setInterceptor((sql) => statements.push(sql));
  await mountApp(database);
  // sql.js cannot export a corrupt file, so this checks for writes and deletion instead of bytes.
  expect(statements).toEqual(['PRAGMA user_version']);
  expect(() => database.query('PRAGMA user_version')).toThrow('not a database');
});

test('a confirmed reset replaces a corrupt database', async () => {
  await mountApp(await createTestDatabase(CORRUPT_BYTES));
  await pressButton('Wipe and reset');
  await typeText('Type RESET to confirm', 'RESET');
  await pressButton('Wipe everything');
  expect(getButton('Skip')).toBeOnTheScreen();
});

describe('a newer schema', () => {
  async function createNewerDatabase() {
    const database = await createSeededDatabase(createSmallHome());
    database.query('PRAGMA user_version = 99');
    return database;
  }

  test('asks for an update instead of offering a reset', async () => {
    await mountApp(await createNewerDatabase());
    expectHeading('Update Lastbox');
    expectNoText('Wipe and reset');
  });

  test('is left untouched', async () => {
    const database = await createNewerDatabase();
    const bytes = readBytes(database);
    await mountApp(database);
    expect(readBytes(database).equals(bytes)).toBe(true);
  });
});

test('a full disk during a migration is named as the cause', async () => {
  const database = await createTestDatabase(readFixture('database-v1.sqlite'));
  database.query('PRAGMA max_page_count = 1');
  await mountApp(database);
  expectHeading('Your phone is out of storage');
});

test('Try again completes an interrupted migration', async () => {
  const database = await createTestDatabase(readFixture('database-v1.sqlite'));
  database.failStatements();
  await mountApp(database);
  expectHeading("Couldn't open your plan");

  database.clearInterceptor();
  await pressButton('Try again');
  expectText('4 of 11 packed');
});

test('a double tap on Try again opens the database once', async () => {
  const database = await createSeededDatabase(createSmallHome());
  const openConnection = jest
    .spyOn(database, 'openConnection')
    .mockRejectedValueOnce(new Error('busy'));
  await mountApp(database);
  openConnection.mockClear();
  await doubleTapButton('Try again');
  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('a font that fails to load does not block the plan', async () => {
  loadFonts.mockRejectedValueOnce(new Error('font failure'));
  await launchApp();
  expectHeading('Your move');
});

test('a render error shows a recovery screen that returns to the plan', async () => {
  const DatePicker = () => {
    throw new Error('render failure');
  };
  await mountApp(await createSeededDatabase(createSmallHome()), { DatePicker });
  await pressTab('Settings');
  // React logs the error that the boundary catches.
  await console.error.withImplementation(
    () => undefined,
    () => pressButton(/^Moving date/),
  );
  console.error.mockClear();
  expectHeading('Something went wrong');

  await pressButton('Try again');
  expectText('1 of 6 packed');
});
