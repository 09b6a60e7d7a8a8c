import {useDeferredValue, type ReactNode} from 'react';

/** Mounts its children in a background render, so that the content above them paints first. */
export function Deferred({children}: {children: ReactNode}) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
