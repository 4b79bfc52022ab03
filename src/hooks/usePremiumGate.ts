import { useNavigation } from '@react-navigation/native';

import { useEntitlement } from './useEntitlement';

export interface PremiumGate {
  /** Pass to the control, which stays visible and shows a lock. */
  isLocked: boolean;
  /** Runs `action`, or opens the paywall when the gate is locked. */
  requirePremium: (action: () => void) => void;
}

/** The gate of every Premium control. `isRequired` is false where this use happens to be free. */
export function usePremiumGate(isRequired = true): PremiumGate {
  const navigation = useNavigation();
  const { isPremium } = useEntitlement();
  const isLocked = isRequired && !isPremium;
  return {
    isLocked,
    requirePremium: (action) => (isLocked ? navigation.navigate('Paywall') : action()),
  };
}
