import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

import { spacing } from '../theme';

/** Leaves room for the hint or the error below the input. */
const INPUT_CLEARANCE = spacing.xl;

function scrollToFocusedInput(scrollView: ScrollView): void {
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!viewport || !input || !viewport.contains(input)) return;

  const inputBottom = input.getBoundingClientRect().bottom + INPUT_CLEARANCE;
  const overlap = inputBottom - viewport.getBoundingClientRect().bottom;
  if (overlap > 0) scrollView.scrollTo({ y: viewport.scrollTop + overlap });
}

/** iOS does not keep the focused input visible when the keyboard shrinks its scroll view. */
export function useFocusedInputScroll(scrollRef: RefObject<ScrollView | null>): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollRef.current) scrollToFocusedInput(scrollRef.current);
    });
    return () => subscription.remove();
  }, [scrollRef]);
}
