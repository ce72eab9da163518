import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { formatTimer } from '../../domain/durations';
import { listExercises } from '../../domain/exercises';
import type { Session } from '../../domain/models';
import { formatCount } from '../../domain/text';
import { useSessionDetailQuery } from '../../hooks/useCatalogue';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';

const COLLAPSED_ROW_COUNT = 3;

export function ExerciseList({ session }: { session: Session }) {
  const { data, isLoading, isRefreshing, refresh } = useSessionDetailQuery(session.id);
  const [isExpanded, setIsExpanded] = useState(false);

  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton width="40%" height={20} />
        <Skeleton height={120} />
      </SkeletonGroup>
    );
  }
  if (!data) {
    return (
      <SettingsGroup>
        <SettingsRow
          icon="cloud-offline-outline"
          label="Exercises"
          description="We couldn’t load the list."
          value="Retry"
          trailing={null}
          isLoading={isRefreshing}
          onPress={refresh}
        />
      </SettingsGroup>
    );
  }

  const exercises = listExercises(data.chapters, session.durationSec);
  if (exercises.length === 0) return null;
  const toggleAction = {
    label: isExpanded ? 'See less' : 'See all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <View style={styles.section}>
      <SectionHeader
        title={formatCount(exercises.length, 'exercise')}
        action={exercises.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
      />
      <SettingsGroup>
        {exercises.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((exercise, index) => (
          <View key={exercise.startSec} accessible style={styles.row}>
            <AppText
              variant="control"
              color="accent"
              isTabular
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.number}
            >
              {index + 1}
            </AppText>
            <AppText color="text" style={styles.name}>
              {exercise.exerciseName}
            </AppText>
            <AppText variant="caption" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatTimer(exercise.endSec - exercise.startSec)}
            </AppText>
          </View>
        ))}
      </SettingsGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 12 },
  number: { minWidth: 20 },
  name: { flex: 1 },
});
