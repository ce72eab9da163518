import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/**
 * Returns a ref for a scroll view, which scrolls to its end each time `shouldScroll` becomes true.
 * On a small phone, the errors of a form's last fields are otherwise below the visible area.
 */
export function useScrollToEnd(shouldScroll: boolean): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (shouldScroll) scrollRef.current?.scrollToEnd({ animated: false });
  }, [shouldScroll]);
  return scrollRef;
}
