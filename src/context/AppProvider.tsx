import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { AppContext, type AppContextValue } from './AppContext';

interface AppProviderProps {
  value: AppContextValue;
  children: ReactNode;
}

/** Also refreshes the entitlement in the foreground, and saves everything on leaving it. */
export function AppProvider({ value, children }: AppProviderProps): ReactElement {
  useEffect(() => {
    const { services, entitlementStore, pendingEntry, writeQueue } = value;
    const { refreshEntitlement } = entitlementStore.getState();
    void refreshEntitlement();
    const removeStoreListener = services.subscription.addChangeListener(refreshEntitlement);
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        void refreshEntitlement();
      } else {
        pendingEntry.commit();
        void writeQueue.getState().flushWrites();
      }
    });
    return () => {
      removeStoreListener();
      appStateSubscription.remove();
    };
  }, [value]);

  return <AppContext value={value}>{children}</AppContext>;
}
