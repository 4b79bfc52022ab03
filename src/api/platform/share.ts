import { shareAsync } from 'expo-sharing';

import type { ShareService } from '../services';

export const share: ShareService = { shareFile: shareAsync };
