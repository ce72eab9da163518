import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { SectionHeader } from '../../components/SectionHeader';
import { SessionTile } from '../../components/SessionTile';
import type { WorkoutLog } from '../../domain/models';
import {
  type RecommendationContext,
  suggestSessions,
  TIME_LIMITS_MIN,
} from '../../domain/recommendations';
import { spacing } from '../../theme';
import { Carousel } from './Carousel';

const DEFAULT_TIME_LIMIT_MIN = 10;

interface TimeSuggestionsProps {
  context: RecommendationContext;
  logs: readonly WorkoutLog[];
}

export function TimeSuggestions({ context, logs }: TimeSuggestionsProps) {
  const navigation = useNavigation();
  const [timeLimitMin, setTimeLimitMin] = useState<number>(DEFAULT_TIME_LIMIT_MIN);
  const sessions = useMemo(
    () => suggestSessions(context, logs, timeLimitMin),
    [context, logs, timeLimitMin],
  );

  return (
    <View style={styles.section}>
      <SectionHeader title="How long have you got?" />
      <View role="radiogroup" aria-label="Time available" style={styles.chips}>
        {TIME_LIMITS_MIN.map((minutes) => (
          <Chip
            key={minutes}
            label={`${minutes} min`}
            isSelected={minutes === timeLimitMin}
            onPress={() => setTimeLimitMin(minutes)}
            style={styles.chip}
          />
        ))}
      </View>
      {sessions.length > 0 ? (
        <Carousel key={timeLimitMin}>
          {sessions.map((session) => (
            <SessionTile key={session.id} session={session} />
          ))}
        </Carousel>
      ) : (
        <Card style={styles.section}>
          <AppText>Nothing that suits you fits in {timeLimitMin} minutes yet.</AppText>
          <Button
            variant="tinted"
            size="small"
            label="Search all sessions"
            onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginBottom: spacing.xxs },
  chip: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
