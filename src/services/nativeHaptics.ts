import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { Services } from './types';

function playHaptic(playOnIos: () => Promise<void>): void {
  // On Android, only this call works without the VIBRATE permission.
  const playback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
      : playOnIos();
  // A device without a haptic engine must not affect the action that triggered the feedback.
  playback.catch(() => undefined);
}

export const nativeHaptics: Services['haptics'] = {
  playTick: () => playHaptic(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  playSuccess: () =>
    playHaptic(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
