import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts its children in a second, interruptible render, so that what is above them shows first. */
export function Deferred({ children }: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
