import { screen } from '@testing-library/react-native';

import {
  createNames,
  createTestPlan,
  expectText,
  getButton,
  launchOnTab,
  pressButton,
  pressHardwareBack,
  typeText,
} from '../support';

async function wipeWith(word) {
  await pressButton('Wipe and reset');
  await typeText('Type RESET to confirm', word);
  await pressButton('Wipe everything');
}

test('a wipe with another word deletes nothing', async () => {
  const app = await launchOnTab('Settings');
  await wipeWith('REST');
  expectText('Type the word RESET to continue');
  expect(await app.readPlan()).not.toBeNull();
});

test('a wipe accepts the word typed in lower case with spaces', async () => {
  const app = await launchOnTab('Settings');
  await wipeWith(' reset ');
  expect(await app.readPlan()).toBeNull();
});

test('a wipe deletes cached exports', async () => {
  const app = await launchOnTab('Settings');
  await wipeWith('RESET');
  expect(app.files.deleteExports).toHaveBeenCalledTimes(1);
});

test('a wipe leaves no text in the database file', async () => {
  const app = await launchOnTab(
    'Settings',
    createTestPlan({ Kitchen: createNames('Heirloom', 200) }),
  );
  await wipeWith('RESET');
  expect(Buffer.from(app.database.exportBytes()).includes('Heirloom')).toBe(false);
});

test('a wipe removes the tabs from the navigation history', async () => {
  await launchOnTab('Settings');
  await wipeWith('RESET');
  await pressHardwareBack();
  expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toEqual([]);
});

test('a restart after a wipe opens the welcome swiper', async () => {
  const app = await launchOnTab('Settings');
  await wipeWith('RESET');
  await app.restartApp();
  expect(getButton('Skip')).toBeOnTheScreen();
});
