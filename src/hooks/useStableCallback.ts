import { useCallback, useLayoutEffect, useRef } from 'react';

/** One lasting function that calls the latest handler, so that handing it on redraws nothing. */
export function useStableCallback<Args extends unknown[]>(
  handler: (...args: Args) => void
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
