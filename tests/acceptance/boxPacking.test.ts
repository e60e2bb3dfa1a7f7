import { screen } from '@testing-library/react-native';

import {
  createSmallHome,
  createTestPlan,
  expectText,
  getButton,
  launchApp,
  launchInKitchen,
  launchOnTab,
  pressButton,
  pressCheckbox,
  pressSwitch,
  selectOption,
} from '../support';

const startBox = () => pressButton('Start a box', 'Start packing');

function createBoxedHome() {
  return createTestPlan(
    { Kitchen: [{ name: 'Kettle', box: 1 }, 'Whisk'], Office: [{ name: 'Stapler', box: 1 }] },
    { boxes: [{ room: 'Kitchen' }] },
  );
}

describe('an open box', () => {
  test('starts with the next number and shows what to write', async () => {
    await launchInKitchen(createSmallHome({ nextBoxNumber: 7 }));
    await pressButton('Start a box');
    expectText('Box 7, Kitchen');
  });

  test('receives each item ticked in its room', async () => {
    await launchInKitchen();
    await startBox();
    await pressCheckbox('Kettle');
    expect(getButton('Edit Kettle')).toHaveTextContent(/Box 1/);
  });

  test('receives no item of another room', async () => {
    const app = await launchOnTab(
      'All items',
      createSmallHome({ boxes: [{ room: 'Kitchen', isOpen: true }] }),
    );
    await pressCheckbox('Desk');
    expect((await app.readItem('Desk')).boxId).toBeNull();
  });

  test('is named by the snackbar of Packing Day Mode', async () => {
    await launchApp(createSmallHome({ boxes: [{ room: 'Kitchen', isOpen: true }] }));
    await pressButton('Packing Day Mode');
    await pressCheckbox('Kettle');
    expectText('Kettle packed in Box 1');
  });

  test('receives nothing after "Close box"', async () => {
    const app = await launchInKitchen();
    await startBox();
    await pressButton('Close box');
    await pressCheckbox('Kettle');
    expect((await app.readItem('Kettle')).boxId).toBeNull();
  });

  test('is replaced by "Next box"', async () => {
    await launchInKitchen();
    await startBox();
    await pressButton('Next box', 'Start packing');
    await pressCheckbox('Kettle');
    expect(getButton('Edit Kettle')).toHaveTextContent(/Box 2/);
  });

  test('survives a restart', async () => {
    const app = await launchInKitchen();
    await startBox();
    await app.restartApp();
    await pressButton(/^Kitchen,/);
    expectText('Box 1 is open');
  });
});

describe("an item's box", () => {
  test('setting it in the editor packs the item', async () => {
    const plan = createBoxedHome();
    const app = await launchInKitchen(plan);
    await pressButton('Edit Whisk');
    await selectOption('Box', 'Box 1, Kitchen');
    await pressButton('Save');
    expect(await app.readItem('Whisk')).toMatchObject({ packed: true, boxId: plan.boxes[0].id });
  });

  test('Undo reverts setting it, also when Hide packed hides the item', async () => {
    const plan = createBoxedHome();
    const app = await launchInKitchen(plan);
    await pressSwitch('Hide packed');
    await pressButton('Edit Whisk');
    await selectOption('Box', 'Box 1, Kitchen');
    await pressButton('Save', 'Undo');
    expect(await app.readPlan()).toEqual(plan);
  });

  test('clearing it in the editor keeps the item packed', async () => {
    const app = await launchInKitchen(createBoxedHome());
    await pressButton('Edit Kettle');
    await selectOption('Box', 'No box');
    await pressButton('Save');
    expect(await app.readItem('Kettle')).toMatchObject({ packed: true, boxId: null });
  });

  test.each([
    ['Box 1, Kitchen', 2],
    ['No box', 0],
  ])('multi-select "%s" leaves %i rows in the box', async (optionLabel, rowCount) => {
    await launchInKitchen(createBoxedHome());
    await pressButton('Room menu', 'Select', 'Select all', 'More', 'Set box', optionLabel);
    expect(screen.queryAllByText('Box 1')).toHaveLength(rowCount);
  });

  test('unticking clears it', async () => {
    const app = await launchInKitchen(createBoxedHome());
    await pressCheckbox('Kettle');
    expect(await app.readItem('Kettle')).toMatchObject({ packed: false, boxId: null });
  });

  test('Undo after unticking restores the tick and the box', async () => {
    const plan = createBoxedHome();
    const app = await launchInKitchen(plan);
    await pressCheckbox('Kettle');
    await pressButton('Undo');
    expect(await app.readPlan()).toEqual(plan);
  });

  test('has no editor row while no box exists', async () => {
    await launchInKitchen();
    await pressButton('Edit Kettle');
    expect(screen.queryByLabelText(/^Box/)).toBeNull();
  });
});

describe('deleting', () => {
  const deleteFirstBox = () => pressButton(/^Boxes/, /^Box 1,/, 'Delete box', 'Delete');

  test('a box keeps its items', async () => {
    const app = await launchApp(createBoxedHome());
    await deleteFirstBox();
    expect(await app.readItem('Kettle')).toMatchObject({ packed: true, boxId: null });
  });

  test('a box does not free its number', async () => {
    const app = await launchApp(createBoxedHome());
    await deleteFirstBox();
    await app.restartApp();
    await pressButton(/^Kitchen,/, 'Start a box');
    expectText('Box 2, Kitchen');
  });

  test("a room keeps another room's items in its box", async () => {
    await launchInKitchen(createBoxedHome());
    await pressButton('Room menu', 'Delete room', 'Delete', /^Office,/);
    expect(getButton('Edit Stapler')).toHaveTextContent(/Box 1/);
  });
});
