import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, pressButton } from './interactions';

/** Chooses an option through the event that the platform's native picker emits. */
export async function selectOption(fieldLabel, optionLabel) {
  const rowLabel = new RegExp(`^${fieldLabel}, `);
  if (Platform.OS === 'ios') await pressButton(rowLabel);
  const picker = screen.getByLabelText(Platform.OS === 'ios' ? fieldLabel : rowLabel);
  const index = picker.props.items.findIndex((option) => option.label === optionLabel);
  expect(index).not.toBe(-1);
  if (Platform.OS === 'ios') {
    await fireEvent(picker, 'change', { nativeEvent: { newIndex: index } });
  } else await fireEvent(picker, 'select', { nativeEvent: { position: index } });
  await advanceTime();
}

/** Opens the platform's date picker with a button and confirms `date` in it. */
export async function pickDate(buttonName, date) {
  const timestamp = new Date(`${date}T18:00`).getTime();
  NativeDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp, utcOffset: 0 });
  await pressButton(buttonName);
  if (Platform.OS === 'android') return;
  await fireEvent(screen.getByTestId('calendar'), 'change', { nativeEvent: { timestamp } });
  await pressButton(/^Use /);
}

/** Opens and cancels the platform's date picker. Returns the options that the native side got. */
export async function cancelDatePicker(buttonName) {
  NativeDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });
  await pressButton(buttonName);
  if (Platform.OS === 'android') return NativeDatePicker.open.mock.lastCall[0];
  const calendar = screen.getByTestId('calendar');
  const options = calendar.props;
  await fireEvent(calendar, 'change', {
    nativeEvent: { timestamp: Date.parse('2027-06-01T12:00') },
  });
  await pressButton('Cancel');
  return options;
}
