import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, COMPACT_FONT_SCALE, spacing } from '../theme';
import { AppText } from './AppText';

const FERN_PATH =
  'M13 44C12 33 9 28 9 20 9 11 16 5 25 5s14 6 14 13-5 12-11 12-9-4-9-8 3-7 7-7c3 0 4 2 4 4';

interface LogoProps {
  size?: number;
  hasWordmark?: boolean;
}

export function Logo({ size = 28, hasWordmark = true }: LogoProps) {
  return (
    <View style={styles.logo} accessible role="img" aria-label="Fernwell">
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={FERN_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
      </Svg>
      {hasWordmark && (
        <AppText variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Fernwell
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
