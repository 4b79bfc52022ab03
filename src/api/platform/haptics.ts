import { selectionAsync } from 'expo-haptics';

import type { Haptics } from '../services';

export const haptics: Haptics = {
  // A device that cannot vibrate loses only the tick.
  playTick: () => void selectionAsync().catch(() => undefined),
};
