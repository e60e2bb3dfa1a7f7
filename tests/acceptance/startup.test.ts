import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

import {
  createSeededDatabase,
  createSmallHome,
  createTestDatabase,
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

test('a corrupt database is reported and left untouched', async () => {
  const database = await createTestDatabase(CORRUPT_BYTES);
  const statements = [];
  database.setInterceptor((sql) => statements.push(sql));
  await mountApp(database);
  expectText(/saved data is damaged/);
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

test('a newer schema asks for an update and is left untouched', async () => {
  const database = await createSeededDatabase(createSmallHome());
  database.query('PRAGMA user_version = 99');
  const bytes = readBytes(database);
  await mountApp(database);
  expectHeading('Update Lastbox');
  expectNoText('Wipe and reset');
  expect(readBytes(database).equals(bytes)).toBe(true);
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
