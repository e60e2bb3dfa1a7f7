import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { Platform, StyleSheet } from 'react-native';

import {
  cancelDatePicker,
  createSmallHome,
  expectHeading,
  expectText,
  getAncestors,
  getButton,
  launchApp,
  launchInKitchen,
  launchOnTab,
  performPan,
  pickDate,
  pressButton,
  pressCheckbox,
  pressHardwareBack,
  pressRadio,
  setKeyboardVisible,
} from '../support';

jest.mock('expo-status-bar', () => ({ StatusBar: jest.fn(() => null) }));

const getAncestorStyles = (element) =>
  getAncestors(element).map(({ props }) => StyleSheet.flatten(props.style));

describe('safe areas', () => {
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
});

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

test('the hardware back button closes the dialog, then the sheet, then the screen', async () => {
  await launchInKitchen();
  await pressButton('Edit Kettle', 'Delete item');
  await pressHardwareBack();
  expectHeading('Edit item');
  await pressHardwareBack();
  expectHeading('Kitchen');
  await pressHardwareBack();
  expectHeading('Your move');
});

describe('dragging a sheet', () => {
  test.each([
    [200, 'Kitchen'],
    [40, 'Edit item'],
  ])('by %i points ends on "%s"', async (translationY, heading) => {
    await launchInKitchen();
    await pressButton('Edit Kettle');
    await performPan('sheet-drag', { translationY });
    expectHeading(heading);
  });

  test('asks before discarding an edit', async () => {
    await launchInKitchen();
    await pressButton('Edit Kettle', 'Increase quantity');
    await performPan('sheet-drag', { translationY: 200 });
    expectHeading('Discard changes?');
  });
});

describe('theme', () => {
  test.each([
    ['Light', 'light'],
    ['Dark', 'dark'],
    ['Follow system', 'auto'],
  ])('"%s" sets the scheme of system views to "%s"', async (label, scheme) => {
    const app = await launchOnTab('Settings', createSmallHome(), { theme: 'DARK' });
    await pressRadio(label);
    expect(app.setColorScheme).toHaveBeenLastCalledWith(scheme);
  });

  test('the dark theme has a light status bar', async () => {
    await launchApp(createSmallHome(), { theme: 'DARK' });
    expect(StatusBar.mock.lastCall[0]).toEqual({ style: 'light' });
  });

  test('the dark theme has a dark keyboard', async () => {
    await launchApp(createSmallHome(), { theme: 'DARK' });
    await pressButton('Add room');
    expect(screen.getByLabelText('Room name')).toHaveProp('keyboardAppearance', 'dark');
  });
});

test('a tick plays one haptic', async () => {
  const app = await launchInKitchen();
  await pressCheckbox('Kettle');
  expect(app.haptics.playTick).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test('the calendar follows the dark theme', async () => {
    await launchOnTab('Settings', createSmallHome(), { theme: 'DARK' });
    expect((await cancelDatePicker(/^Moving date/)).themeVariant).toBe('dark');
  });

  test('the highlighted date can be accepted without a change event', async () => {
    await launchApp(null, { onboardingSeen: true });
    await pressButton('Choose a date', 'Use Sun, Jan 10');
    expectText('Moving day!');
  });

  test('one picker wheel is open at a time', async () => {
    await launchInKitchen();
    await pressButton('Edit Kettle', /^Category/, /^Priority/);
    expect(getButton(/^Category/)).toBeCollapsed();
    expect(getButton(/^Priority/)).toBeExpanded();
  });
} else {
  test('an error of the date dialog is reported', async () => {
    await launchOnTab('Settings');
    NativeDatePicker.open.mockRejectedValue(new Error('no activity'));
    await pressButton(/^Moving date/);
    expectText(/Couldn't open the calendar/);
  });

  test('the date dialog opens once per tap', async () => {
    await launchOnTab('Settings');
    await pickDate(/^Moving date/, '2027-03-01');
    expect(NativeDatePicker.open).toHaveBeenCalledTimes(1);
  });

  test('each picker row has the text colour of the dark theme', async () => {
    await launchOnTab('All items', createSmallHome(), { theme: 'DARK' });
    await pressButton('Edit Kettle');
    const colors = screen.getByLabelText(/^Category/).props.items.map(({ color }) => color >>> 0);
    expect(colors).toEqual(Array(3).fill(0xfff4f8fa));
  });
}
