import type { i18n } from 'i18next';
import { useEffect, useState } from 'react';

import type { Services } from '../api/services';
import { loadAppContext, type AppContextValue } from '../context/AppContext';

type StartupState = { status: 'loading' | 'failed' } | { status: 'ready'; value: AppContextValue };

export function useStartup(
  services: Services,
  i18nInstance: i18n,
): StartupState & { retryStartup: () => void } {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    loadAppContext(services, i18nInstance).then(
      (value) => setState({ status: 'ready', value }),
      () => setState({ status: 'failed' }),
    );
  }, [state.status, services, i18nInstance]);

  return { ...state, retryStartup: () => setState({ status: 'loading' }) };
}
