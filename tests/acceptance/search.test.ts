import { screen } from '@testing-library/react-native';

import {
  getListedItemNames,
  launchOnTab,
  pressButton,
  pressCheckbox,
  searchFor,
  setKeyboardVisible,
} from '../support';

test('search matches notes', async () => {
  await launchOnTab('All items');
  await searchFor('DESCAL');
  expect(getListedItemNames()).toEqual(['Kettle']);
});

test('search hides the chips while the keyboard is up', async () => {
  setKeyboardVisible(true);
  await launchOnTab('All items');
  await searchFor('desk');
  expect(screen.queryByRole('checkbox', { name: 'Fragile' })).toBeNull();
});

test('search combines with the chips', async () => {
  await launchOnTab('All items');
  await pressCheckbox('Office');
  await searchFor('m');
  expect(getListedItemNames()).toEqual(['Monitor']);
});

test.each(['Clear search', 'Cancel'])('"%s" restores the list', async (buttonName) => {
  await launchOnTab('All items');
  await searchFor('desk');
  await pressButton(buttonName);
  expect(getListedItemNames()).toHaveLength(6);
});
