import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { appStateListeners, backListeners } from './device';

/** Longer than the app's transitions and its double-tap interval. */
export const TRANSITION_MS = 400;

export async function advanceTime(durationMs = TRANSITION_MS) {
  // The first step commits pending state, so that its effects start their timers.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(async () => jest.advanceTimersByTime(durationMs));
}

export const getButton = (name) => screen.getByRole('button', { name });
export const getCheckbox = (name) => screen.getByRole('checkbox', { name });

async function pressControls(role, names) {
  for (const name of names) {
    await fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime();
  }
}

export const pressButton = (...names) => pressControls('button', names);
export const pressCheckbox = (...names) => pressControls('checkbox', names);
export const pressRadio = (...names) => pressControls('radio', names);
export const pressSwitch = (...names) => pressControls('switch', names);
export const pressTab = (...names) => pressControls('tab', names);

/** Delivers both taps before any promise that the first one started can settle. */
export async function doubleTapButton(name) {
  const { onClick } = getButton(name).props;
  await act(async () => {
    onClick({ nativeEvent: {} });
    onClick({ nativeEvent: {} });
  });
  await advanceTime();
}

export async function longPressItem(name) {
  await fireEvent(getButton(`Edit ${name}`), 'longPress');
  await advanceTime();
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function submitText(label, text) {
  await typeText(label, text);
  await fireEvent(screen.getByLabelText(label), 'submitEditing', { nativeEvent: { text } });
  await advanceTime();
}

export async function searchFor(query) {
  await pressButton('Search');
  await typeText('Search names and notes', query);
}

/** Chooses an option through the event that the platform's native picker emits. */
export async function selectOption(fieldLabel, optionLabel) {
  const rowLabel = new RegExp(`^${fieldLabel}, `);
  if (Platform.OS === 'ios') await pressButton(rowLabel);
  const picker = screen.getByLabelText(Platform.OS === 'ios' ? fieldLabel : rowLabel);
  const index = picker.props.items.findIndex((option) => option.label === optionLabel);
  expect(index).not.toBe(-1);
  if (Platform.OS === 'ios')
    await fireEvent(picker, 'change', { nativeEvent: { newIndex: index } });
  else await fireEvent(picker, 'select', { nativeEvent: { position: index } });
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

export async function pressHardwareBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await advanceTime();
}

/** Returns to the foreground at `localTime` without running any timer, as after a suspension. */
export async function resumeAppAt(localTime) {
  jest.setSystemTime(new Date(localTime));
  await act(async () => appStateListeners.forEach((listener) => listener('active')));
}

export async function performPan(testId, translation) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [{}, translation, translation]),
  );
  await advanceTime();
}

export function getAncestors(element) {
  return element.parent ? [element.parent, ...getAncestors(element.parent)] : [];
}

/** Returns labels in visual order. FlashList recycles cells, so their tree order is arbitrary. */
function getListedLabels(name) {
  const getCellIndex = (element) =>
    getAncestors(element).find(({ props }) => 'index' in props).props.index;
  return screen
    .queryAllByRole('button', { name })
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map(({ props }) => props.accessibilityLabel);
}

export const getListedItemNames = () =>
  getListedLabels(/^Edit /).map((label) => label.replace('Edit ', ''));
export const getListedRoomNames = () =>
  getListedLabels(/, \d+ of \d+ packed$/).map((label) => label.split(',')[0]);

export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
export const expectNoText = (text) => expect(screen.queryByText(text)).toBeNull();
export const expectHeading = (name) =>
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
