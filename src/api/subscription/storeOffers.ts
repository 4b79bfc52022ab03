import type { FreeTrial, SubscriptionPlan } from '../services';
import { PRODUCT_IDS } from './products';
import type { StoreOffer, StoreProduct } from './storeBillingModule';

const DURATION_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;
const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

export interface PlanOffer {
  plan: SubscriptionPlan;
  offerToken: string;
}

/** Google Play can combine units: a 30-day trial is `P4W2D`. Null unless one unit can state it. */
function parseDuration(period: string): FreeTrial | null {
  const match = DURATION_PATTERN.exec(period);
  if (!match) return null;
  const [years, months, weeks, days] = match.slice(1).map((digits) => Number(digits ?? 0));
  if (years + months > 0 && weeks + days > 0) return null;
  if (days > 0) return { count: weeks * DAYS_PER_WEEK + days, unit: 'day' };
  if (weeks > 0) return { count: weeks, unit: 'week' };
  if (months > 0) return { count: years * MONTHS_PER_YEAR + months, unit: 'month' };
  return years > 0 ? { count: years, unit: 'year' } : null;
}

/** Null unless the offer is a free phase followed directly by the recurring price. */
function getFreeTrial({ phases }: StoreOffer): FreeTrial | null {
  if (phases.length !== 2 || !phases[0].isFree) return null;
  const duration = parseDuration(phases[0].period);
  return duration && { ...duration, count: duration.count * Math.max(1, phases[0].cycleCount) };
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
