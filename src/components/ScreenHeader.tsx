import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { HeaderOpaqueContext } from './Screen';

interface ScreenHeaderProps {
  title?: string;
  /** Replaces the title. */
  center?: ReactNode;
  /** Replaces the Back button; `null` removes it. */
  left?: ReactNode;
  right?: ReactNode;
  /** Holds `title` back until the image, which carries its own, has scrolled away. */
  isOverImage?: boolean;
}

export function ScreenHeader({ title, center, left, right, isOverImage }: ScreenHeaderProps) {
  const navigation = useNavigation();
  const isHeaderOpaque = useContext(HeaderOpaqueContext);
  const isTitleVisible = title !== undefined && (!isOverImage || isHeaderOpaque);
  const backButton = (
    <IconButton
      icon="arrow-back"
      label="Back"
      variant={isOverImage ? 'overlay' : 'surface'}
      onPress={navigation.goBack}
    />
  );
  return (
    <View style={styles.header}>
      <View style={styles.side}>{left === undefined ? backButton : left}</View>
      <View style={styles.center}>
        {center}
        {isTitleVisible && (
          <AppText
            variant="section"
            role="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  side: {
    flexDirection: 'row',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
  },
  right: { justifyContent: 'flex-end' },
  center: { flex: 1, pointerEvents: 'box-none' },
});
