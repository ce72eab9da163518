import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { formatMinutes } from '../domain/durations';
import type { Session } from '../domain/models';
import { describeAvailability, type SessionAvailability } from '../hooks/useSessionAvailability';
import { colors, radii, spacing } from '../theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Thumbnail } from './Thumbnail';

interface SessionThumbnailProps {
  session: Session;
  availability: SessionAvailability;
  style: StyleProp<ViewStyle>;
}

export function SessionThumbnail({ session, availability, style }: SessionThumbnailProps) {
  return (
    <Thumbnail
      url={session.listThumbUrl}
      isDimmed={availability.unavailableReason !== null}
      style={style}
    >
      {describeAvailability(availability) !== null && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={12} />
        </View>
      )}
      <Badge tone="overlay" label={formatMinutes(session.durationSec)} style={styles.duration} />
    </Thumbnail>
  );
}

const styles = StyleSheet.create({
  lock: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.imageOverlay,
  },
  duration: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 2,
  },
});
