import { useState } from 'react';

/** Keeps a sheet mounted from its opening to its dismissal, so that each opening resets its state. */
export function useSheetMount(isVisible: boolean): { isMounted: boolean; unmount(): void } {
  const [isMounted, setIsMounted] = useState(false);
  if (isVisible && !isMounted) setIsMounted(true);
  return { isMounted, unmount: () => setIsMounted(false) };
}
