import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler that keeps its identity and calls the latest `callback`, for a memoized child. */
export function useStableCallback<T = void>(
  callback: (argument: T) => void,
): (argument: T) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((argument) => callbackRef.current(argument), []);
}
