import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';

import type { SecureStorage } from '../services';

export const secureStorage: SecureStorage = {
  getItem: async (key) => {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  setItem: async (key, value) => {
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
};
