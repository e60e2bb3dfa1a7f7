import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { AccessibilityInfo, Appearance, BackHandler, Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';
import { nativeFiles } from './nativeFiles';
import { nativeHaptics } from './nativeHaptics';
import { createSqliteDriver } from './sqliteDriver';
import type { Services } from './types';

async function copyToClipboard(text: string): Promise<void> {
  // `localOnly` keeps Universal Clipboard from sending the text to other devices.
  const isCopied = await setStringAsync(text, { ios: { localOnly: true } });
  if (!isCopied) throw new Error('setStringAsync returned false');
}

/** A library call is wrapped in a function so that its module loads on first use. */
export const nativeServices: Services = {
  database: createSqliteDriver('lastbox.db'),
  createId: () => randomUUID(),
  files: nativeFiles,
  sharing: {
    isAvailableAsync: () => isAvailableAsync(),
    shareAsync: (uri, options) => shareAsync(uri, options),
  },
  copyToClipboard,
  haptics: nativeHaptics,
  addBackListener: (listener) => BackHandler.addEventListener('hardwareBackPress', listener),
  addScreenReaderListener(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    return AccessibilityInfo.addEventListener('screenReaderChanged', listener);
  },
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
};
