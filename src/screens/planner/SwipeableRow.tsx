import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme';

const ACTION_WIDTH = 76;

export interface SwipeAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface SwipeableRowProps {
  actions: readonly SwipeAction[];
  /** The content ignores presses while `isRevealed`: they end a swipe or close the row. */
  renderContent: (isRevealed: boolean) => ReactNode;
}

/** Reveals `actions` on a swipe to the left. Belongs inside the screen gutter. */
export function SwipeableRow({ actions, renderContent }: SwipeableRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A closed row renders no buttons, so that screen readers and keyboards cannot reach hidden ones.
  const [isRevealed, setIsRevealed] = useState(false);

  function renderAction({ label, icon, isDestructive, onPress }: SwipeAction) {
    const color = isDestructive ? 'text' : 'onAccent';
    return (
      <Touchable
        key={label}
        aria-label={label}
        onPress={() => {
          swipeableRef.current?.close();
          onPress();
        }}
        style={[styles.action, isDestructive && styles.destructive]}
      >
        <Icon name={icon} size={22} color={color} />
        <AppText variant="label" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
          {isRevealed && actions.map(renderAction)}
        </View>
      )}
    >
      {renderContent(isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The row slides out to the screen's edge instead of being cut off at the gutter.
  container: { marginLeft: -spacing.gutter },
  content: { paddingLeft: spacing.gutter },
  actions: { flexDirection: 'row', gap: spacing.xs, paddingLeft: spacing.xs },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.accent,
  },
  destructive: { backgroundColor: colors.destructive },
});
