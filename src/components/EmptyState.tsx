import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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
  const imageSize = Math.min(160, Math.round(useWindowDimensions().height * 0.19));
  return (
    <View style={styles.container}>
      <Image
        source={illustrations[illustration]}
        accessibilityLabel=""
        aria-hidden
        style={[styles.image, { width: imageSize, height: imageSize }]}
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
  image: { borderRadius: radii.pill, marginBottom: spacing.sm },
  message: { maxWidth: 280 },
  action: { minWidth: 190, paddingHorizontal: spacing.xl, marginTop: spacing.sm },
});
