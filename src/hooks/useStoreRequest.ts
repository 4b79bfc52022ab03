import { useCallback, useEffect, useState } from 'react';

import type { StoreError, StoreResult } from '../api/services';

const STORE_TIMEOUT_MS = 15_000;

export type StoreRequestError = StoreError | 'timeout';

export interface StoreRequest<T> {
  isLoading: boolean;
  value?: T;
  error?: StoreRequestError;
  /** Follows a call to the store, in place of any earlier one. */
  trackRequest: (request: Promise<StoreResult<T>>) => void;
}

interface RequestState<T> {
  request?: Promise<StoreResult<T>>;
  outcome?: { value: T } | { error: StoreRequestError };
}

/** The timeout ends only `isLoading`; an answer that arrives later is still reported. */
export function useStoreRequest<T>(): StoreRequest<T> {
  const [{ request, outcome }, setState] = useState<RequestState<T>>({});

  useEffect(() => {
    if (!request) return undefined;
    function setOutcome(nextOutcome: RequestState<T>['outcome']): void {
      setState((state) => (state.request === request ? { request, outcome: nextOutcome } : state));
    }
    const timeout = setTimeout(() => setOutcome({ error: 'timeout' }), STORE_TIMEOUT_MS);
    void request.then((result) => {
      clearTimeout(timeout);
      setOutcome(result.ok ? { value: result.value } : { error: result.error });
    });
    return () => clearTimeout(timeout);
  }, [request]);

  const trackRequest = useCallback(
    (nextRequest: Promise<StoreResult<T>>) => setState({ request: nextRequest }),
    [],
  );
  return { isLoading: request !== undefined && !outcome, ...outcome, trackRequest };
}
