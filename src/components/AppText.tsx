import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Uses fixed-width digits, so that a changing number keeps its width. */
  isTabular?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'body',
  caption: 'muted',
  overline: 'muted',
};

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
