import { FREE_PROJECT_LIMIT } from '../api/subscription/products';
import { usePremiumGate, type PremiumGate } from './usePremiumGate';
import { useProjectStore } from './useProjectStore';

/** The Premium gate for adding a project. An unreadable record does not count as one. */
export function useProjectLimitGate(): PremiumGate {
  return usePremiumGate(useProjectStore(({ entries }) => entries.length >= FREE_PROJECT_LIMIT));
}
