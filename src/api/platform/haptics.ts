import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../services';

/** On Android, `selectionAsync` drives the vibrator, which needs a permission that the app blocks. */
function playSelectionFeedback(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
    : selectionAsync();
}

export const haptics: Haptics = {
  // A device that cannot vibrate loses only the tick.
  playTick: () => void playSelectionFeedback().catch(() => undefined),
};
