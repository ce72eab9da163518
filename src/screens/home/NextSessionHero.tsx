import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { formatShortDate } from '../../domain/dateFormats';
import { formatMinutes } from '../../domain/durations';
import { ACTIVITY_LABELS, formatEquipment } from '../../domain/labels';
import type { NextStep } from '../../domain/programProgress';
import { countCompletedInWeek, type ProgramSummary } from '../../domain/programSummary';
import { useHasAccess } from '../../hooks/useEntitlement';
import { usePlaySession } from '../../hooks/usePlaySession';
import { colors, gradients, radii, sizes, spacing } from '../../theme';

const PLAY_BUTTON_SIZE = 56;

interface NextSessionHeroProps {
  summary: ProgramSummary;
  step: NextStep;
  tag?: string;
}

function describeProgress({ weeks, currentWeek, progress }: ProgramSummary, step: NextStep) {
  if (step.type === 'repeat' && step.nextWeekOpensOn) {
    return `Next week opens on ${formatShortDate(step.nextWeekOpensOn)}`;
  }
  const thisWeek = weeks.find(({ week }) => week === currentWeek);
  return thisWeek && step.week === currentWeek
    ? `${countCompletedInWeek(thisWeek, progress)} of ${thisWeek.sessions.length} done this week`
    : `${progress.completedCount} of ${progress.sessionCount} done`;
}

export function NextSessionHero({ summary, step, tag }: NextSessionHeroProps) {
  const navigation = useNavigation();
  const playSession = usePlaySession();
  const hasAccess = useHasAccess();
  const { program } = summary;
  const { session } = step;
  const overline = step.type === 'next' ? 'Next in your program' : 'All done · play it again';
  const details = [
    formatMinutes(session.durationSec),
    ACTIVITY_LABELS[session.activity],
    formatEquipment(session.equipment),
  ].join(' · ');
  const progressText = describeProgress(summary, step);

  return (
    <View style={styles.card}>
      <View>
        <Touchable
          aria-label={[session.title, overline, details, tag].filter(Boolean).join(', ')}
          onPress={() =>
            navigation.navigate('SessionDetail', { sessionId: session.id, programId: program.id })
          }
        >
          <Thumbnail url={session.thumbUrl} style={styles.image}>
            {tag ? <Badge tone="overlay" label={tag} style={styles.tag} /> : null}
            <LinearGradient colors={gradients.imageToSurface} style={styles.fade} />
          </Thumbnail>
          <View style={styles.caption}>
            <AppText variant="overline" color="accent">
              {overline}
            </AppText>
            <AppText variant="subheading">{session.title}</AppText>
            <AppText variant="caption" color="body">
              {details}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          variant="accent"
          icon={hasAccess ? 'play' : 'lock-closed'}
          label={`Play ${session.title}`}
          size={PLAY_BUTTON_SIZE}
          onPress={() => playSession(session, program.id)}
          style={styles.playButton}
        />
      </View>
      <Touchable
        aria-label={`${program.title}, ${progressText}`}
        onPress={() => navigation.navigate('ProgramDetail', { programId: program.id })}
        style={styles.programLink}
      >
        <View style={styles.programText}>
          <AppText variant="label">{program.title}</AppText>
          <AppText variant="caption">{progressText}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  // The caption lies below the picture, where it cannot cover a coach who is on the floor.
  image: { aspectRatio: 16 / 9, borderRadius: 0 },
  tag: { alignSelf: 'flex-start', margin: spacing.md },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: spacing.lg },
  caption: {
    gap: spacing.xxs,
    paddingLeft: spacing.md,
    paddingRight: PLAY_BUTTON_SIZE + spacing.lg,
    paddingVertical: spacing.sm,
  },
  playButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  programLink: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  programText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
