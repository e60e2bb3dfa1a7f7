import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { appStateListeners, backListeners } from './device';
import { getButton } from './queries';

/** Longer than the app's transitions and its double-tap interval. */
export const TRANSITION_MS = 400;

export async function advanceTime(durationMs = TRANSITION_MS) {
  // The first step commits pending state, so that its effects start their timers.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(async () => jest.advanceTimersByTime(durationMs));
}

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

export async function addRoom(name) {
  await pressButton('Add room');
  await typeText('Room name', name);
  await pressButton('Add');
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
