import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { formatMinutes } from '../domain/durations';
import { ACTIVITY_LABELS } from '../domain/labels';
import type { Session } from '../domain/models';
import { describeAvailability, useSessionAvailability } from '../hooks/useSessionAvailability';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { FavouriteButton } from './FavouriteButton';
import { SessionThumbnail } from './SessionThumbnail';
import { Touchable } from './Touchable';

const TILE_WIDTH = 156;

interface SessionTileProps {
  session: Session;
  /** Replaces opening Session detail. */
  onPress?: (session: Session) => void;
}

export function SessionTile({ session, onPress }: SessionTileProps) {
  const navigation = useNavigation();
  const availability = useSessionAvailability(session);
  const activity = ACTIVITY_LABELS[session.activity];
  const labelParts = [
    session.title,
    formatMinutes(session.durationSec),
    activity,
    describeAvailability(availability),
  ];

  function handlePress() {
    if (onPress) onPress(session);
    else navigation.navigate('SessionDetail', { sessionId: session.id });
  }

  return (
    <View style={styles.tile}>
      <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={handlePress}>
        <SessionThumbnail session={session} availability={availability} style={styles.thumbnail} />
        <AppText variant="control" numberOfLines={3}>
          {session.title}
        </AppText>
        <AppText variant="caption">{availability.unavailableReason ?? activity}</AppText>
      </Touchable>
      <View style={styles.heart}>
        <View style={styles.heartBackground} />
        <FavouriteButton session={session} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH },
  thumbnail: { height: 100, marginBottom: spacing.xs },
  heart: { position: 'absolute', top: 0, right: 0 },
  heartBackground: {
    position: 'absolute',
    inset: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.imageOverlay,
  },
});
