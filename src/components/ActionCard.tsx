import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface ActionCardProps {
  title: string;
  titleColor?: ColorName;
  detail: string;
  /** A small Button, beside the text, or below it when the text is large. */
  action: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ActionCard({ title, titleColor, detail, action, style }: ActionCardProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Card variant="hero" style={[styles.card, !hasLargeText && styles.row, style]}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        <AppText variant="caption" color="body">
          {detail}
        </AppText>
      </View>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
});
