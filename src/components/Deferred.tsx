import { startTransition, useEffect, useState, type PropsWithChildren } from 'react';

/** Mounts its children after the next frame, in an interruptible render, so the rest shows first. */
export function Deferred({ children }: PropsWithChildren) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsMounted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isMounted ? children : null;
}
