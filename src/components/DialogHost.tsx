import { useEffect } from 'react';
import { BackHandler, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useVisibleDialog, type Dialog } from '../context/DialogContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createMountRegistry, useMountOrder } from '../hooks/useMountOrder';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { IconCircle } from './IconCircle';

const hostRegistry = createMountRegistry();

/**
 * A dialog is a plain view, because iOS cannot present a second Modal beside a Sheet's.
 * The app root and each open Sheet mount a host. Only the newest one, which is on top, draws.
 */
export function DialogHost() {
  const dialog = useVisibleDialog();
  const { isNewest } = useMountOrder(hostRegistry);
  return dialog && isNewest ? <DialogView dialog={dialog} /> : null;
}

function DialogView({ dialog }: { dialog: Dialog }) {
  const { title, message, icon = 'help', tone, choices, cancelLabel = 'Cancel', close } = dialog;
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close(null);
      return true;
    });
    return () => subscription.remove();
  }, [close]);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => close(null)}
      style={[styles.scrim, { paddingVertical: Math.max(insets.top, insets.bottom, spacing.lg) }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => close(null)}
        style={StyleSheet.absoluteFill}
      />
      <FadeIn style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.text}>
            <View style={styles.icon}>
              <IconCircle icon={icon} tone={tone} size={56} />
            </View>
            <AppText variant="subheading" role="heading" align="center">
              {title}
            </AppText>
            {message ? <AppText align="center">{message}</AppText> : null}
          </View>
          {choices.map(({ value, label, variant }, index) => (
            <Button
              key={value}
              label={label}
              variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
              onPress={() => close(value)}
            />
          ))}
          {cancelLabel !== null && (
            <Button variant="text" label={cancelLabel} onPress={() => close(null)} />
          )}
        </ScrollView>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '100%',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.lg },
  icon: { alignSelf: 'center' },
  text: { gap: spacing.sm, marginBottom: spacing.sm },
});
