import { LinearGradient } from 'expo-linear-gradient';
import { createContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../hooks/useBottomClearance';
import { colors, gradients, spacing } from '../theme';
import { ConnectionBanner } from './ConnectionBanner';
import { Deferred } from './Deferred';

/** Tells a ScreenHeader over an image that the image has scrolled away. */
export const HeaderOpaqueContext = createContext(false);

export interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content: a ScreenHeader or a TabTitle. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard: usually PinnedActions. */
  footer?: ReactNode;
  /** Draws the content under the status bar, with `header` floating over it. */
  isFullBleed?: boolean;
  /** Gives a floating header a background, for when text has scrolled under it. */
  isHeaderOpaque?: boolean;
}

export function Screen({
  children,
  header,
  footer,
  isFullBleed = false,
  isHeaderOpaque = false,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  // The keyboard covers the home indicator, so the padding that clears it goes behind the keyboard.
  const keyboardOffset = spacing.md - useBottomInset();
  return (
    <LinearGradient
      colors={gradients.background}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.6, y: 1 }}
      style={styles.fill}
    >
      {/* Edge-to-edge Android does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={styles.fill}
      >
        <View
          style={[
            { paddingTop: insets.top },
            isFullBleed && styles.floatingHeader,
            isHeaderOpaque && styles.opaqueHeader,
          ]}
        >
          <HeaderOpaqueContext value={isHeaderOpaque}>{header}</HeaderOpaqueContext>
        </View>
        <Deferred>{!isFullBleed && <ConnectionBanner />}</Deferred>
        <View style={styles.fill}>{children}</View>
        <Deferred>{isFullBleed && footer ? <ConnectionBanner /> : null}</Deferred>
        {footer}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  opaqueHeader: { backgroundColor: colors.background, pointerEvents: 'auto' },
  floatingHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
});
