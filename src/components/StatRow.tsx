import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { colors, COMPACT_FONT_SCALE, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

export function StatRow({ stats }: { stats: readonly { value: string; label: string }[] }) {
  const valueVariant = useIsNarrowScreen() ? 'bodyStrong' : 'section';
  return (
    <Card style={styles.row}>
      {stats.map(({ value, label }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divider]}>
          <AppText variant={valueVariant} align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {value}
          </AppText>
          <AppText variant="caption" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: 14,
  },
  stat: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
