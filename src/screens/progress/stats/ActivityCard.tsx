import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { getDisplayMinutes } from '../../../domain/durations';
import { ACTIVITY_LABELS } from '../../../domain/labels';
import type { ActivityTotals } from '../../../domain/statistics';
import { formatCount, formatInteger } from '../../../domain/text';
import { spacing } from '../../../theme';

const COLLAPSED_ROW_COUNT = 3;

export function ActivityCard({ activities }: { activities: ActivityTotals[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const totalSec = activities.reduce((sum, { activeSec }) => sum + activeSec, 0);
  const visibleActivities = isExpanded ? activities : activities.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card style={styles.card}>
      <AppText variant="section" role="heading">
        By activity
      </AppText>
      {visibleActivities.map(({ activity, activeSec, sessionCount }) => {
        const label = activity ? ACTIVITY_LABELS[activity] : 'Other';
        const minutes = formatInteger(getDisplayMinutes(activeSec));
        return (
          <View key={label} style={styles.row}>
            <View accessible style={styles.labels}>
              <AppText variant="control">{label}</AppText>
              <AppText variant="caption">
                {`${formatCount(sessionCount, 'session')} · ${minutes} min`}
              </AppText>
            </View>
            <ProgressBar progress={activeSec / totalSec} label={`${label}, share of your time`} />
          </View>
        );
      })}
      {activities.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          size="small"
          label={isExpanded ? 'Show fewer' : `Show all ${activities.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  row: { gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  toggle: { marginVertical: -spacing.sm },
});
