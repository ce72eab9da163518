import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FadeIn } from '../../components/FadeIn';
import { Logo } from '../../components/Logo';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { colors, radii, spacing, tints } from '../../theme';

interface AuthCardProps {
  title: string;
  subtitle: string;
  header?: ReactNode;
  children: ReactNode;
}

/** A screen with one centred, translucent card. */
export function AuthCard({ title, subtitle, header = <ScreenHeader />, children }: AuthCardProps) {
  const isShort = useIsShortScreen();
  return (
    <ScrollScreen header={header} contentStyle={styles.content}>
      <FadeIn style={styles.card}>
        {!isShort && (
          <View style={styles.mark}>
            <Logo size={36} hasWordmark={false} />
          </View>
        )}
        <View style={styles.titles}>
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          <AppText color="muted" align="center">
            {subtitle}
          </AppText>
        </View>
        {children}
      </FadeIn>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.authCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  mark: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: tints.accent,
  },
  titles: { gap: spacing.xs },
});
