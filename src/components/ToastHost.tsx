import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToast, useVisibleToast } from '../context/ToastContext';
import { createMountRegistry, useMountOrder } from '../hooks/useMountOrder';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';

const TOAST_ICONS = {
  success: { name: 'checkmark-circle', color: 'accent' },
  error: { name: 'alert-circle', color: 'error' },
  information: { name: 'information-circle', color: 'information' },
} as const;

const hostRegistry = createMountRegistry();

/** The app root and each open Sheet mount a host. Only the newest one, which is on top, draws. */
export function ToastHost() {
  const toast = useVisibleToast();
  const { hideToast } = useToast();
  const { isNewest } = useMountOrder(hostRegistry);
  const insets = useSafeAreaInsets();
  if (!toast || !isNewest) return null;

  const { message, kind = 'success', action } = toast;
  return (
    <View style={[styles.host, { top: insets.top + spacing.xs }]}>
      <FadeIn key={message} style={[styles.toast, !action && styles.passThrough]}>
        <Icon {...TOAST_ICONS[kind]} />
        <AppText variant="control" role="alert" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            variant="text"
            size="small"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    zIndex: 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 420,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfacePressed,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm },
});
