import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { radii, spacing } from '../theme';
import { illustrations, type IllustrationName } from '../theme/illustrations';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface EmptyStateProps {
  title: string;
  message: string;
  illustration?: IllustrationName;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  illustration = 'stretch',
  action,
  children,
}: EmptyStateProps) {
  const isShort = useIsShortScreen();
  return (
    <View style={[styles.container, isShort && styles.compactContainer]}>
      <Image
        source={illustrations[illustration]}
        accessibilityLabel=""
        aria-hidden
        style={[styles.image, isShort && styles.compactImage]}
      />
      <AppText variant="subheading" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  compactContainer: { gap: spacing.xs, paddingVertical: spacing.xs },
  image: { width: 160, height: 160, borderRadius: radii.pill, marginBottom: spacing.sm },
  compactImage: { width: 88, height: 88, marginBottom: spacing.xs },
  message: { maxWidth: 280 },
  action: { minWidth: 190, paddingHorizontal: spacing.xl, marginTop: spacing.sm },
});
