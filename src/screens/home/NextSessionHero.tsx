import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ImageCaption } from '../../components/ImageCaption';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { formatShortDate } from '../../domain/dateFormats';
import { formatMinutes } from '../../domain/durations';
import { ACTIVITY_LABELS, formatEquipment } from '../../domain/labels';
import type { NextStep } from '../../domain/programProgress';
import { countCompletedInWeek, type ProgramSummary } from '../../domain/programSummary';
import { useHasAccess } from '../../hooks/useEntitlement';
import { usePlaySession } from '../../hooks/usePlaySession';
import { colors, radii, sizes, spacing } from '../../theme';

export const HERO_HEIGHT = 224;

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
            <View style={styles.tag}>{tag ? <Badge tone="overlay" label={tag} /> : null}</View>
            <ImageCaption
              overline={overline}
              title={session.title}
              detail={details}
              style={styles.caption}
            />
          </Thumbnail>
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
  image: {
    justifyContent: 'space-between',
    minHeight: HERO_HEIGHT,
    borderRadius: 0,
  },
  tag: { flexDirection: 'row', padding: spacing.md, paddingBottom: 0 },
  caption: { paddingRight: PLAY_BUTTON_SIZE + spacing.lg },
  playButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  programLink: {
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
