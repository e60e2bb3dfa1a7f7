import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  createSmallHome,
  getButton,
  launchApp,
  launchInKitchen,
  launchOnTab,
  pressButton,
  setFontScale,
} from '../support';

const expectAnnouncement = (message) =>
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);

test.each([
  ['Dashboard', []],
  ['Dashboard', ['Reorder']],
  ['Dashboard', ['Packing Day Mode']],
  ['Dashboard', [/^Boxes/, /^Box 1,/]],
  ['Dashboard', [/^Kitchen,/, 'Edit Kettle', 'Delete item']],
  ['Dashboard', [/^Kitchen,/, 'Room menu', 'Add suggested items']],
  ['All items', ['List menu', 'Select']],
  ['Timeline', []],
  ['Settings', ['Import a list']],
  ['Settings', ['View welcome guide']],
  ['Settings', ['Retake setup quiz', 'Retake quiz']],
])('every control on %s after %p has a role and a label', async (tabName, buttonNames) => {
  await launchOnTab(tabName, createSmallHome({ boxes: [{ room: 'Kitchen', isOpen: true }] }));
  await pressButton(...buttonNames);
  const controls = screen.container.queryAll(
    ({ type, props }) => type === 'View' && props.accessible && props.onClick,
  );
  expect(controls.length).toBeGreaterThan(3);
  for (const { props } of controls) {
    expect([props.role, props.accessibilityLabel]).toEqual([
      expect.any(String),
      expect.any(String),
    ]);
  }
});

test('a sheet hides the screen below it', async () => {
  await launchInKitchen();
  await pressButton('Edit Kettle');
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('a row speaks its details', async () => {
  await launchOnTab('All items');
  expect(getButton('Edit Wine glasses')).toHaveAccessibilityValue({
    text: 'Kitchen, ×6, Fragile, HIGH',
  });
});

test('a validation error is announced', async () => {
  await launchInKitchen();
  await pressButton('Add item', 'Save');
  expectAnnouncement('Enter a name');
});

test('a snackbar is announced', async () => {
  await launchInKitchen();
  await pressButton('Edit Kettle', 'Delete item', 'Delete');
  expectAnnouncement('Kettle deleted');
});

test('a new room position is announced', async () => {
  await launchApp();
  await pressButton('Reorder', 'Move Office up');
  expectAnnouncement('Office is now 1 of 2');
});

describe('large text', () => {
  test('body text scales to 200% and display text to 130%', async () => {
    await launchApp();
    expect(screen.getByText('1 of 6 packed')).toHaveProp('maxFontSizeMultiplier', 2);
    expect(screen.getByText('16%')).toHaveProp('maxFontSizeMultiplier', 1.3);
  });

  test('the quantity field widens with the text', async () => {
    setFontScale(2);
    await launchInKitchen();
    await pressButton('Edit Kettle');
    expect(screen.getByLabelText('Quantity')).toHaveStyle({ width: 104 });
  });
});
