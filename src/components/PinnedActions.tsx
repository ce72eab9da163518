import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomClearance';
import { colors, spacing } from '../theme';

interface PinnedActionsProps {
  children: ReactNode;
  direction?: 'column' | 'row';
  hasDivider?: boolean;
}

export function PinnedActions({
  children,
  direction = 'column',
  hasDivider = true,
}: PinnedActionsProps) {
  const paddingBottom = useBottomInset();
  return (
    <View
      style={[
        styles.actions,
        hasDivider && styles.divider,
        { flexDirection: direction, paddingBottom },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
});
