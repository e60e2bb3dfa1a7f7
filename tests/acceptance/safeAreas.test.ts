import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { getAncestors, getButton, launchApp, launchInKitchen, pressButton } from '../support';

const getAncestorStyles = (element) =>
  getAncestors(element).map(({ props }) => StyleSheet.flatten(props.style));

test('a screen starts below the status bar', async () => {
  await launchApp();
  expect(getAncestorStyles(screen.getByText('Your move'))).toContainEqual(
    expect.objectContaining({ paddingTop: 47 }),
  );
});

test.each([
  [[], 'Add item'],
  [['Add item'], 'Save'],
])('after %j, "%s" sits above the home indicator', async (buttonNames, controlName) => {
  await launchInKitchen();
  await pressButton(...buttonNames);
  expect(getAncestorStyles(getButton(controlName))).toContainEqual(
    expect.objectContaining({ paddingBottom: 34 + 12 }),
  );
});
