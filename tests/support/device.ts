import { AccessibilityInfo, AppState, BackHandler, Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

export const backListeners = new Set();
export const appStateListeners = new Set();

function recordListeners(emitter, listeners) {
  listeners.clear();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

export function setScreenReaderEnabled(isEnabled) {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isEnabled);
}

export function setMotionReduced(isReduced) {
  useReducedMotion.mockReturnValue(isReduced);
}

export function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible }));
}

/** Restores the default system settings of the simulated phone. */
export function resetDevice() {
  recordListeners(BackHandler, backListeners);
  recordListeners(AppState, appStateListeners);
  setFontScale(1);
  setKeyboardVisible(false);
  setScreenReaderEnabled(false);
  setMotionReduced(false);
}
