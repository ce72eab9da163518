import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import type { PlayerStatus } from '../../domain/playerState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasAccess } from '../../hooks/useEntitlement';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { usePlayer } from './PlayerContext';
import { useDisplayedStatus, useIsPlaybackBlocked } from './useDisplayedStatus';

interface Notice {
  title: string;
  message?: string;
  /** Without an icon the notice shows a spinner. */
  icon?: IconName;
}

const NOTICES: Partial<Record<PlayerStatus, Notice>> = {
  loading: { title: 'Loading…' },
  buffering: { title: 'Buffering…' },
  reconnecting: { title: 'Reconnecting…' },
  offline: {
    title: 'Connect to play this video',
    message: 'We’ll pick up right here.',
    icon: 'cloud-offline-outline',
  },
  failed: {
    title: 'This video won’t play',
    message: 'Your place and your time are kept.',
    icon: 'alert-circle-outline',
  },
  denied: {
    title: 'Your access has ended',
    message: 'Your place and your time are kept.',
    icon: 'lock-closed-outline',
  },
  withdrawn: { title: 'This session is no longer available', icon: 'film-outline' },
  stopped: { title: 'Stopped on the television', message: 'Press Play to go on.', icon: 'tv' },
};

/** Says, over the picture, why the video is not playing on the phone. */
export function PlaybackNotice() {
  const navigation = useNavigation();
  const { controller, castConnection } = usePlayer();
  const status = useDisplayedStatus();
  const isBlocked = useIsPlaybackBlocked();
  const hasAccess = useHasAccess();

  const castNotice: Notice | undefined =
    castConnection?.status === 'connected'
      ? { title: `Playing on ${castConnection.receiverName}`, icon: 'tv' }
      : undefined;
  const notice = NOTICES[status] ?? castNotice;
  useAnnouncement(notice?.icon && notice.title);
  if (!notice) return null;

  function getAction(): ButtonProps {
    if (status === 'withdrawn') return { label: 'Go back', onPress: navigation.goBack };
    if (status === 'denied' && !hasAccess) {
      return { label: 'See the offer', onPress: () => navigation.navigate('Paywall') };
    }
    return { label: 'Retry', onPress: controller.retry };
  }

  return (
    <View style={styles.area}>
      <View role="status" style={styles.card}>
        <View style={styles.heading}>
          {notice.icon ? (
            <Icon name={notice.icon} size={20} color={isBlocked ? 'warning' : 'accent'} />
          ) : (
            <ActivityIndicator color={colors.accent} aria-hidden />
          )}
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {notice.title}
          </AppText>
        </View>
        {notice.message ? (
          <AppText
            variant="caption"
            color="body"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {notice.message}
          </AppText>
        ) : null}
        {isBlocked && <Button variant="tinted" size="small" {...getAction()} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.sheet,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
