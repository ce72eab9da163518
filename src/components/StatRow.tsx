import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_FONT_SCALE, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

export function StatRow({ stats }: { stats: readonly { value: string; label: string }[] }) {
  return (
    <Card style={styles.row}>
      {stats.map(({ value, label }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divider]}>
          <AppText variant="section" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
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
  row: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 14 },
  stat: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
