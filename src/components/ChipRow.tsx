import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

const CHIP_GAP = 8;

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto several lines instead of scrolling. */
  isWrapping?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** Belongs inside the screen gutter: the scrolling row extends through it to the screen edges. */
export function ChipRow({ children, isWrapping, scrollRef }: ChipRowProps) {
  if (isWrapping) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { flexGrow: 1, gap: CHIP_GAP, paddingHorizontal: spacing.gutter },
});
