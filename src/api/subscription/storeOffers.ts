import type { FreeTrial, SubscriptionPlan } from '../services';
import { PRODUCT_IDS } from './products';
import type { StoreOffer, StoreProduct } from './storeBillingModule';

const DURATION_PATTERN = /^P(\d+)([DWMY])$/;
const DURATION_UNITS: Record<string, FreeTrial['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

export interface PlanOffer {
  plan: SubscriptionPlan;
  offerToken: string;
}

/** Null unless the offer is a free phase followed directly by the recurring price. */
function getFreeTrial({ phases }: StoreOffer): FreeTrial | null {
  if (phases.length !== 2 || !phases[0].isFree) return null;
  const match = DURATION_PATTERN.exec(phases[0].period);
  return (
    match && { count: Number(match[1]) * phases[0].cycleCount, unit: DURATION_UNITS[match[2]] }
  );
}

/** Picks a free trial or else the base price, the two kinds of offer that the paywall can state. */
export function selectPlanOffers(products: readonly StoreProduct[]): PlanOffer[] {
  return (['monthly', 'annual'] as const).flatMap((period) => {
    const productId = PRODUCT_IDS[period];
    const offers = products.find((product) => product.productId === productId)?.offers ?? [];
    const offer = offers.find(getFreeTrial) ?? offers.find(({ phases }) => phases.length === 1);
    if (!offer) return [];
    const { priceText } = offer.phases[offer.phases.length - 1];
    return {
      plan: { productId, period, priceText, freeTrial: getFreeTrial(offer) },
      offerToken: offer.token,
    };
  });
}
