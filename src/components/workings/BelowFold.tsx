import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** For what starts out of sight: it is rendered straight after the rest has been painted. */
export function BelowFold({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
