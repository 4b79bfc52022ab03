import { Platform } from 'react-native';

import type { LegalUrls } from '../services';

const APPLE_STANDARD_EULA_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

/** Expo replaces each `process.env.EXPO_PUBLIC_` expression with its value at build time. */
export const legalUrls: LegalUrls = {
  privacyPolicy: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  termsOfUse:
    process.env.EXPO_PUBLIC_TERMS_OF_USE_URL || Platform.select({ ios: APPLE_STANDARD_EULA_URL }),
};
