import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FadeIn } from '../../../components/FadeIn';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { getDisplayMinutes } from '../../../domain/durations';
import type { Statistics } from '../../../domain/statistics';
import { formatInteger } from '../../../domain/text';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { spacing, type Tone } from '../../../theme';

interface Stat {
  label: string;
  value: number;
  icon: IconName;
  tone: Tone;
  isEstimate?: boolean;
}

function listStats(statistics: Statistics, hideBodyMetrics: boolean): Stat[] {
  const { sessionCount, activeSec, calories, isCaloriesEstimated, activeWeeks } = statistics;
  const averageMinutes = getDisplayMinutes(activeSec / sessionCount);
  return [
    { label: 'Sessions', value: sessionCount, icon: 'checkmark-done', tone: 'accent' },
    { label: 'Minutes', value: getDisplayMinutes(activeSec), icon: 'time', tone: 'information' },
    hideBodyMetrics
      ? { label: 'Average min', value: averageMinutes, icon: 'hourglass', tone: 'warning' }
      : {
          label: 'Calories',
          value: calories,
          icon: 'flame',
          tone: 'warning',
          isEstimate: isCaloriesEstimated,
        },
    { label: 'Active weeks', value: activeWeeks.length, icon: 'leaf', tone: 'violet' },
  ];
}

interface StatCardsProps {
  statistics: Statistics;
  hideBodyMetrics: boolean;
}

export function StatCards({ statistics, hideBodyMetrics }: StatCardsProps) {
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowScreen() && !hasLargeText;
  const flexBasis = hasLargeText ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {listStats(statistics, hideBodyMetrics).map(
        ({ label, value, isEstimate, ...icon }, index) => (
          <FadeIn key={label} index={index} style={[styles.cell, { flexBasis }]}>
            <Card style={[styles.card, isNarrow && styles.narrowCard]}>
              <IconCircle {...icon} size={isNarrow ? 28 : 40} />
              <View
                accessible
                role="group"
                aria-label={`${label}: ${formatInteger(value)}${isEstimate ? ', estimate' : ''}`}
                style={styles.text}
              >
                <AppText
                  variant={isNarrow ? 'section' : 'subheading'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {formatInteger(value)}
                </AppText>
                <AppText variant="caption">{isEstimate ? 'kcal estimate' : label}</AppText>
              </View>
            </Card>
          </FadeIn>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 14 },
  narrowCard: { padding: spacing.sm, gap: spacing.xs },
  text: { flex: 1 },
});
