import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createEmptyRooms,
  createSmallHome,
  createTestPlan,
  expectNoText,
  expectText,
  getCheckbox,
  getListedItemNames,
  getListedRoomNames,
  getNames,
  launchApp,
  launchOnTab,
  performPan,
  pressButton,
  pressCheckbox,
  pressTab,
  resumeAppAt,
  TODAY,
} from '../support';

describe('countdown', () => {
  test('updates at local midnight', async () => {
    jest.setSystemTime(new Date('2027-01-10T23:59:50'));
    await launchApp();
    expectText('30 days left');
    await advanceTime(10_000);
    expectText('29 days left');
  });

  test('updates after two days in the background', async () => {
    await launchApp();
    await resumeAppAt('2027-01-12T18:00');
    expectText('28 days left');
  });

  test('updates within a minute of a clock change', async () => {
    await launchApp();
    jest.setSystemTime(new Date('2027-02-12T09:00'));
    await advanceTime(60_000);
    expectText('Moved 3 days ago');
  });
});

describe('progress card', () => {
  test('invites items when there are none', async () => {
    await launchApp(createTestPlan({ Shed: [] }));
    expectText('0%');
    expectText('Add items to start');
  });

  test('shows the daily pace', async () => {
    await launchApp(createSmallHome({ movingDate: '2027-01-12' }));
    expectText('3 a day gets you there');
  });

  test('shows no pace on moving day', async () => {
    await launchApp(createSmallHome({ movingDate: TODAY }));
    expectNoText(/a day gets you there/);
  });
});

describe('room order', () => {
  async function moveOfficeUp() {
    const app = await launchApp();
    await pressButton('Reorder', 'Move Office up', 'Done');
    return app;
  }

  test('survives a restart', async () => {
    const app = await moveOfficeUp();
    await app.restartApp();
    expect(getListedRoomNames()).toEqual(['Office', 'Kitchen']);
  });

  test('applies to Packing Day Mode', async () => {
    await moveOfficeUp();
    await pressButton('Packing Day Mode');
    expect(getListedItemNames()[0]).toBe('Monitor');
  });

  test('applies to the export', async () => {
    const app = await moveOfficeUp();
    await pressTab('Settings');
    await pressButton('Export and share checklist');
    expect(app.getSharedFile().text).toMatch(/Office \(0\/2\)[^]+Kitchen \(1\/4\)/);
  });

  test('changes by dragging a row', async () => {
    const app = await launchApp(createTestPlan(createEmptyRooms(4)));
    await pressButton('Reorder');
    await performPan('reorder-drag-0', { translationY: 125 });
    expect(getNames((await app.readPlan()).rooms)).toEqual([
      'Room 2',
      'Room 3',
      'Room 1',
      'Room 4',
    ]);
  });
});

describe('timeline', () => {
  test('the preview opens the Timeline tab', async () => {
    await launchApp();
    await pressButton('Up next, Sorting, Suggested Tue, Jan 12');
    expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
  });

  test('lists suggested dates, with counts for Fragile and Heavy only', async () => {
    await launchOnTab('Timeline');
    expect(screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel)).toEqual([
      'Sorting, Up next, Suggested Tue, Jan 12',
      'Fragile packing, Suggested Tue, Jan 26, 2 fragile items left',
      'Heavy items, Suggested Tue, Feb 2, 2 heavy items left',
      'Final checks, Suggested Mon, Feb 8',
    ]);
  });

  test('"Up next" moves to the first milestone that is not done', async () => {
    await launchOnTab('Timeline');
    await pressCheckbox(/^Sorting/, /^Heavy/);
    expect(getCheckbox(/Up next/)).toHaveAccessibleName(/^Fragile packing/);
  });

  test('a second tap unticks a milestone', async () => {
    await launchOnTab('Timeline');
    await pressCheckbox(/^Sorting/, /^Sorting/);
    expect(getCheckbox(/^Sorting/)).not.toBeChecked();
    expectNoText(/^Done/);
  });

  test('ticking a milestone packs no item', async () => {
    const plan = createSmallHome();
    const app = await launchOnTab('Timeline', plan);
    await pressCheckbox(/^Fragile/);
    expect((await app.readPlan()).items).toEqual(plan.items);
  });
});

test.each([
  ['Dashboard', ['Add room']],
  ['All items', ['Add item']],
  ['Timeline', []],
  ['Settings', []],
])('the "+" button on %s is %j', async (tabName, expectedLabels) => {
  await launchOnTab(tabName);
  const buttons = screen.queryAllByRole('button', { name: /^Add / });
  expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(expectedLabels);
});
