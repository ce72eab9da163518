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

const MAX_FONT_SCALE = 2;
/** As in the system's own styles, titles grow less than body text, so that their words fit a line. */
const TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title: 1.5,
  heading: 1.7,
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
      maxFontSizeMultiplier={TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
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
