/** The subscription product ids in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  monthly: 'joistwright.premium.monthly',
  annual: 'joistwright.premium.annual',
} as const;

export const FREE_PROJECT_LIMIT = 1;
