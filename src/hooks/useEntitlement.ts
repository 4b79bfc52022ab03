import { useStore } from 'zustand';

import type { EntitlementState } from '../api/subscription/entitlementStore';
import { useAppContext } from './useAppContext';

export function useEntitlement(): EntitlementState {
  return useStore(useAppContext().entitlementStore);
}
