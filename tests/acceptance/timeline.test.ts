import { screen } from '@testing-library/react-native';

import {
  createSmallHome,
  expectNoText,
  getCheckbox,
  launchApp,
  launchOnTab,
  pressButton,
  pressCheckbox,
} from '../support';

test('the Dashboard preview opens the Timeline tab', async () => {
  await launchApp();
  await pressButton('Up next, Sorting, Suggested Tue, Jan 12');
  expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
});

test('the Timeline lists suggested dates, with counts for Fragile and Heavy only', async () => {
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
