import { screen } from '@testing-library/react-native';

import {
  getAncestors,
  getButton,
  launchInKitchen,
  launchOnTab,
  pressButton,
  pressCheckbox,
  setKeyboardVisible,
} from '../support';

describe.each([
  ['quick add', [], 'Add item'],
  ['a sheet', ['Add item'], 'Save'],
  ['a dialog', ['Room menu', 'Rename room'], 'Save'],
])('the keyboard in %s', (_form, buttonNames, submitName) => {
  beforeEach(async () => {
    await launchInKitchen();
    await pressButton(...buttonNames);
  });

  test('the button is inside a view that avoids it', () => {
    expect(getAncestors(getButton(submitName)).map(({ props }) => props.behavior)).toContain(
      'padding',
    );
  });

  test('no scroll view consumes the first tap to dismiss it', () => {
    const scrollViews = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
    expect(new Set(scrollViews.map(({ props }) => props.keyboardShouldPersistTaps))).toEqual(
      new Set(['handled']),
    );
  });
});

test('a snackbar on All items stays above the keyboard', async () => {
  setKeyboardVisible(true);
  const app = await launchOnTab('All items');
  app.database.failStatements();
  await pressCheckbox('Kettle');
  expect(getAncestors(screen.getByRole('alert')).map(({ props }) => props.behavior)).toContain(
    'padding',
  );
});
