import { useRef, type ReactNode, type RefObject } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useBottomClearance } from '../hooks/useBottomClearance';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { useHeroScroll } from '../hooks/useHeroScroll';
import { spacing } from '../theme';
import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends Omit<ScreenProps, 'isFullBleed' | 'isHeaderOpaque'> {
  /** A HeroImage that scrolls with the content, under the status bar and the header. */
  hero?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<ScrollView | null>;
}

export function ScrollScreen({
  children,
  header,
  footer,
  hero,
  refreshControl,
  contentStyle,
  scrollRef: outerScrollRef,
}: ScrollScreenProps) {
  const innerScrollRef = useRef<ScrollView>(null);
  const scrollRef = outerScrollRef ?? innerScrollRef;
  useFocusedInputScroll(scrollRef);
  const bottomClearance = useBottomClearance();
  const { isPastHero, scrollProps } = useHeroScroll();
  return (
    <Screen header={header} footer={footer} isFullBleed={Boolean(hero)} isHeaderOpaque={isPastHero}>
      <ScrollView
        ref={scrollRef}
        {...(hero ? scrollProps : null)}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.container,
          { paddingBottom: footer ? spacing.lg : bottomClearance },
        ]}
      >
        {hero}
        <View style={[styles.content, contentStyle]}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
