import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { countMinutesThisWeek, getGreeting } from '../../domain/home';
import { formatCount, formatInteger } from '../../domain/text';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { useProfileQuery } from '../../hooks/useProfile';
import { useRecordsQuery } from '../../hooks/useRecords';
import { useHasSynced } from '../../hooks/useSync';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';

export function Greeting() {
  const navigation = useNavigation();
  const { data: profile, isPending } = useProfileQuery();
  const logs = useRecordsQuery('workoutLogs').data;
  const { weekStartsOn } = useLocale();
  const hasSynced = useHasSynced();
  const now = useNow();
  if (isPending) return null;

  const minuteCount = countMinutesThisWeek(logs ?? [], now, weekStartsOn);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="heading" role="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {getGreeting(profile?.displayName, now)}
        </AppText>
        <AppText variant="caption">
          {minuteCount > 0
            ? `${formatCount(minuteCount, 'minute')} this week`
            : 'A few minutes are enough'}
        </AppText>
      </View>
      {logs && (logs.length > 0 || hasSynced) && (
        <Card
          accessibilityLabel={`${formatCount(logs.length, 'session')} completed`}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Progress', params: { tab: 'stats' } })
          }
          style={styles.counter}
        >
          <AppText variant="subheading" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatInteger(logs.length)}
          </AppText>
          <AppText variant="small" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {logs.length === 1 ? 'session' : 'sessions'}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
  counter: { alignItems: 'center', paddingVertical: spacing.xs, paddingHorizontal: spacing.sm },
});
