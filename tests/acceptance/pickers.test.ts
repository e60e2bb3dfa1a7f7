import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  cancelDatePicker,
  createSmallHome,
  expectText,
  getButton,
  launchApp,
  launchInKitchen,
  launchOnTab,
  pickDate,
  pressButton,
} from '../support';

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
