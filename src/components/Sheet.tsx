import { useEffect, useEffectEvent, useReducer, useRef, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View, type ScrollView as NativeScrollView } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useVisibleDialog } from '../context/DialogContext';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { useMountOrder } from '../hooks/useMountOrder';
import { useSheetMount } from '../hooks/useSheetMount';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { DialogHost } from './DialogHost';
import { sheetRegistry } from './sheetRegistry';
import { ToastHost } from './ToastHost';

/** iOS ignores a presentation that starts in the same frame as a Modal's dismissal. */
const MODAL_DISMISSAL_MS = 50;
/** The largest scale at which a word of 15 letters fits a 320-point screen. */
const TITLE_FONT_SCALE = 1.5;

interface SheetProps {
  isVisible: boolean;
  /** Called on a swipe, a backdrop tap or Android back. The sheet stays open until `isVisible` is false. */
  onClose: () => void;
  /** Called once the sheet has left the screen, when system UI can be presented. */
  onDismissed?: () => void;
  /** Also the sheet's accessible name. */
  title: string;
  /** For content that draws `title` itself. */
  isTitleHidden?: boolean;
  subtitle?: string;
  children: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
}

/** Sheets are presented one at a time: a second one opens when the first has closed. */
export function Sheet({ onDismissed, ...sheetProps }: SheetProps) {
  const { isMounted, unmount } = useSheetMount(sheetProps.isVisible);

  function handleDismissed() {
    unmount();
    onDismissed?.();
  }

  return isMounted ? <MountedSheet {...sheetProps} onDismissed={handleDismissed} /> : null;
}

function MountedSheet({
  isVisible,
  onClose,
  onDismissed,
  title,
  isTitleHidden,
  subtitle,
  children,
  footer,
}: SheetProps) {
  const sheetRef = useRef<ActionSheetRef>(null);
  const [isPresented, setIsPresented] = useState(false);
  const { isOldest } = useMountOrder(sheetRegistry);
  const isMotionReduced = useReducedMotion();
  const dialog = useVisibleDialog();
  const scrollRef = useRef<NativeScrollView>(null);
  useFocusedInputScroll(scrollRef);

  useEffect(() => {
    if (isVisible && isOldest && !isPresented) sheetRef.current?.show();
    if (!isVisible && isPresented) sheetRef.current?.hide();
  }, [isVisible, isOldest, isPresented]);

  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  useEffect(() => {
    if (isVisible || isPresented) return;
    const timer = setTimeout(() => notifyDismissed(), MODAL_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isPresented]);

  // ActionSheet keeps its first `onRequestClose`, even after unmounting, so the handler is in a ref.
  const closeHandlerRef = useRef<(() => void) | null>(null);
  useEffect(() => {
    closeHandlerRef.current = dialog ? () => dialog.close(null) : onClose;
    return () => {
      closeHandlerRef.current = null;
    };
  });

  // ActionSheet recomputes its position only when its own size changes, and not when the window's
  // does (rotation, split screen). Each window layout therefore toggles one point of padding.
  const [extraPadding, toggleExtraPadding] = useReducer((padding) => 1 - padding, 0);

  function handleCloseRequest() {
    closeHandlerRef.current?.();
    return false;
  }

  if (!isOldest || !(isVisible || isPresented)) return null;

  // ActionSheet's own Modal takes no accessible name, so the sheet is drawn inside this one.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={handleCloseRequest}
    >
      <GestureHandlerRootView style={styles.root} onLayout={toggleExtraPadding}>
        <ActionSheet
          ref={sheetRef}
          isModal={false}
          gestureEnabled
          animated={!isMotionReduced}
          drawUnderStatusBar={false}
          overlayColor={colors.backgroundDeep}
          defaultOverlayOpacity={0.7}
          backdropProps={{ role: 'button', 'aria-label': 'Dismiss' }}
          containerStyle={styles.sheet}
          indicatorStyle={styles.handle}
          onBeforeShow={() => setIsPresented(true)}
          onClose={() => setIsPresented(false)}
          onRequestClose={handleCloseRequest}
          zIndex={1}
        >
          <View
            aria-hidden={dialog !== null}
            collapsable={false}
            onAccessibilityEscape={handleCloseRequest}
            style={[styles.body, { paddingTop: extraPadding }]}
          >
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {!isTitleHidden && (
                <View style={styles.titles}>
                  <AppText
                    variant="heading"
                    role="heading"
                    maxFontSizeMultiplier={TITLE_FONT_SCALE}
                  >
                    {title}
                  </AppText>
                  {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
                </View>
              )}
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </ActionSheet>
        <DialogHost />
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.sheet,
  },
  handle: { width: 40, height: 4, marginTop: spacing.sm, backgroundColor: colors.borderInput },
  root: { flex: 1 },
  body: { flexShrink: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { gap: spacing.xxs },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
