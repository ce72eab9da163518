import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMinutes } from '../domain/durations';
import { formatEquipment, LEVEL_LABELS } from '../domain/labels';
import type { Session } from '../domain/models';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { describeAvailability, useSessionAvailability } from '../hooks/useSessionAvailability';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { FavouriteButton } from './FavouriteButton';
import { SessionThumbnail } from './SessionThumbnail';
import { Touchable } from './Touchable';

interface SessionRowProps {
  session: Session;
  /** Passed on to Session detail. */
  programId?: string;
  /** Replaces opening Session detail. */
  onPress?: (session: Session) => void;
  /** Replaces the coach, level and equipment lines. */
  detailLines?: readonly string[];
  /** A last line in the accent colour, such as "Up next". */
  highlight?: string;
  /** Replaces the heart; `null` removes it. */
  trailing?: ReactNode;
}

function getDetailLines({ coachName, level, equipment, isLowImpact }: Session): string[] {
  const [coachFirstName] = coachName.split(' ');
  return [
    `${coachFirstName} · ${LEVEL_LABELS[level]}`,
    formatEquipment(equipment) + (isLowImpact ? ' · Quiet' : ''),
  ];
}

export const SessionRow = memo(function SessionRow({
  session,
  programId,
  onPress,
  detailLines = getDetailLines(session),
  highlight,
  trailing = <FavouriteButton session={session} />,
}: SessionRowProps) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const availability = useSessionAvailability(session);
  const { unavailableReason } = availability;
  const labelParts = [
    session.title,
    formatMinutes(session.durationSec),
    ...detailLines,
    highlight,
    describeAvailability(availability),
  ];

  function handlePress() {
    if (onPress) onPress(session);
    else navigation.navigate('SessionDetail', { sessionId: session.id, programId });
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={handlePress}
        style={styles.body}
      >
        <SessionThumbnail
          session={session}
          availability={availability}
          style={[styles.thumbnail, hasLargeText && styles.narrowThumbnail]}
        />
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={unavailableReason ? 'muted' : 'text'}
            numberOfLines={3}
          >
            {session.title}
          </AppText>
          {(unavailableReason ? detailLines.slice(0, 1) : detailLines).map((line, index) => (
            <AppText key={index} variant="caption">
              {line}
            </AppText>
          ))}
          {unavailableReason && (
            <AppText variant="label" color="muted">
              {unavailableReason}
            </AppText>
          )}
          {highlight ? (
            <AppText variant="label" color="accent">
              {highlight}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm, paddingVertical: 7 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  thumbnail: { width: '37%', maxWidth: 132, aspectRatio: 3 / 2 },
  narrowThumbnail: { width: '28%', aspectRatio: 1 },
  text: { flex: 1, gap: spacing.xxs },
});
