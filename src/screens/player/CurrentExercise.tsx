import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { formatTimer } from '../../domain/durations';
import type { Exercise } from '../../domain/exercises';
import { colors, COMPACT_FONT_SCALE, spacing } from '../../theme';
import { useElapsedSec, useExerciseIndex, usePlayer } from './PlayerContext';

const RING_WIDTH = 5;

/** The exercise's countdown, name and successor; the session's title when it has no chapters. */
export function CurrentExercise({ isCompact }: { isCompact: boolean }) {
  const { session, exercises, isLandscape } = usePlayer();
  const index = useExerciseIndex();
  const exercise = exercises[index];
  const nextExercise = exercises[index + 1];
  const nextText = nextExercise ? `Next: ${nextExercise.exerciseName}` : 'Last exercise';

  return (
    <View style={styles.row}>
      {exercise && <Countdown exercise={exercise} size={isCompact ? 58 : 72} />}
      <View style={styles.text}>
        {exercise && !isLandscape && (
          <AppText variant="overline" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            Exercise {index + 1} of {exercises.length}
          </AppText>
        )}
        <AppText
          variant={isCompact ? 'section' : 'subheading'}
          role="heading"
          numberOfLines={isCompact && !isLandscape ? 1 : 2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {exercise?.exerciseName ?? session.title}
        </AppText>
        <AppText
          variant="caption"
          color={isLandscape ? 'text' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {exercise ? nextText : `With ${session.coachName}`}
        </AppText>
      </View>
    </View>
  );
}

function Countdown({ exercise, size }: { exercise: Exercise; size: number }) {
  const remainingSec = exercise.endSec - useElapsedSec();
  const time = formatTimer(remainingSec).replace(/^0/, '');
  const center = size / 2;
  const radius = center - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, strokeWidth: RING_WIDTH, fill: 'none' };

  return (
    <View
      accessible
      role="timer"
      aria-label={`${time} left in this exercise`}
      style={[styles.countdown, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...ring} stroke={colors.track} />
        <Circle
          {...ring}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={circumference}
          strokeDashoffset={
            circumference * (1 - remainingSec / (exercise.endSec - exercise.startSec))
          }
        />
      </Svg>
      <AppText
        variant={size < 64 ? 'bodyStrong' : 'subheading'}
        isTabular
        maxFontSizeMultiplier={1}
      >
        {time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  countdown: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
