import { screen } from '@testing-library/react-native';

import {
  createSmallHome,
  createTestPlan,
  expectHeading,
  expectText,
  launchApp,
  launchOnTab,
  pressButton,
  readFixture,
} from '../support';

const BACKUP_V1 = readFixture('backup-v1.json').toString();

async function chooseBackup(contents, plan = createSmallHome()) {
  const app = await launchOnTab('Settings', plan);
  app.setPickedFile(contents);
  await pressButton('Restore a backup');
  return app;
}

test('a backup restores the plan and its boxes on a new phone', async () => {
  const plan = createTestPlan(
    { Kitchen: [{ name: 'Kettle', note: 'Descale', box: 1 }] },
    { boxes: [{ room: 'Kitchen', label: 'Tea', isOpen: true }] },
  );
  const oldApp = await launchOnTab('Settings', plan);
  await pressButton('Save a backup');
  await screen.unmount();

  const newApp = await launchApp(null, { onboardingSeen: true });
  newApp.setPickedFile(oldApp.getSharedFile().text);
  await pressButton('Restore a backup', 'Restore');
  expectHeading('Your move');
  expect(await newApp.readPlan()).toEqual(plan);
});

test('a backup is shared as a JSON file', async () => {
  const app = await launchOnTab('Settings');
  await pressButton('Save a backup');
  expect(app.sharing.shareAsync).toHaveBeenCalledWith(
    'file:///cache/lastbox-backup-2027-01-10.json',
    { mimeType: 'application/json', UTI: 'public.json' },
  );
});

test('a backup never goes to the clipboard', async () => {
  const app = await launchOnTab('Settings');
  app.sharing.isAvailableAsync.mockResolvedValue(false);
  await pressButton('Save a backup');
  expectText(/no backup was saved/);
  expect(app.copyToClipboard).not.toHaveBeenCalled();
});

test('the confirmation shows the date and the counts', async () => {
  await chooseBackup(BACKUP_V1);
  expectText('Sun, Jan 10');
  expectText('3 rooms, 11 items');
});

test('a version 1 backup replaces the plan whole', async () => {
  const app = await chooseBackup(BACKUP_V1);
  await pressButton('Restore');
  expect(await app.readPlan()).toMatchObject(JSON.parse(BACKUP_V1).plan);
});

test('Cancel keeps the plan', async () => {
  const plan = createSmallHome();
  const app = await chooseBackup(BACKUP_V1, plan);
  await pressButton('Cancel');
  expect(await app.readPlan()).toEqual(plan);
});

test('a failed restore keeps the plan', async () => {
  const plan = createSmallHome();
  const app = await chooseBackup(BACKUP_V1, plan);
  app.database.failStatements(/INSERT INTO milestones/);
  await pressButton('Restore');
  expect(await app.readPlan()).toEqual(plan);
});

test.each([
  ['truncated', BACKUP_V1.slice(0, 900), /incomplete or damaged/],
  ['foreign', '{"recipes":[]}', /isn't a Lastbox backup/],
  ['newer', BACKUP_V1.replace('"version":1', '"version":99'), /newer version/],
])('a %s file gets a message and changes nothing', async (_kind, contents, message) => {
  const plan = createSmallHome();
  const app = await chooseBackup(contents, plan);
  expectText(message);
  expect(await app.readPlan()).toEqual(plan);
});
