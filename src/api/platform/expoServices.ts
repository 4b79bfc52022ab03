import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../services';
import { filePicker } from './filePicker';
import { files } from './files';
import { glSnapshot } from './glSnapshot';
import { haptics } from './haptics';
import { legalUrls } from './legalUrls';
import { getDeviceLocale } from './locale';
import { print } from './print';
import { share } from './share';

/** The services whose native code is part of the Expo SDK, and so also of Expo Go. */
export const expoServices: Omit<Services, 'secureStorage' | 'subscription'> = {
  storage: AsyncStorage,
  files,
  filePicker,
  share,
  print,
  glSnapshot,
  haptics,
  clock: { getDate: () => new Date() },
  ids: { createId: randomUUID },
  locale: getDeviceLocale(),
  legalUrls,
};
